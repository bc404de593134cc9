import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Measurement } from '../components/Measurement';
import { PillButton } from '../components/PillButton';
import { Toggle } from '../components/Toggle';
import { convertToKn, formatForce } from '../core/units/force';
import type { WatchDevice, WatchRule, WatchSnapshot } from '../types/watch';
import { BackTitle, Page, type CommandProps } from './Page';

const VALUE_WIDTH = 84;

interface AlarmsPageProps extends CommandProps {
  device: WatchDevice;
  snapshot: WatchSnapshot;
  onBack(): void;
}

export function AlarmsPage(props: AlarmsPageProps): ReactElement {
  const { rules } = props.device;
  return (
    <Page>
      {rules.length === 0 && <RuleEditor {...props} />}
      {rules.map((rule, index) => (
        // The key discards the draft when the phone confirms a new threshold.
        <RuleEditor
          key={`${rule.id}/${rule.threshold}`}
          {...props}
          rule={rule}
          ruleNumber={index + 1}
        />
      ))}
    </Page>
  );
}

interface RuleEditorProps extends AlarmsPageProps {
  /** Without it, the editor adds a rule. */
  rule?: WatchRule;
  ruleNumber?: number;
}

/** The stepper changes a draft, which goes to the phone only with the confirming tap. */
function RuleEditor({
  device,
  snapshot,
  rule,
  ruleNumber,
  isBusy,
  onAction,
  onBack,
}: RuleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { unit, decimals, thresholdStep } = snapshot;
  const [threshold, setThreshold] = useState(
    rule?.threshold ?? device.suggestedThreshold,
  );
  const formatThreshold = (value: number): string =>
    formatForce(convertToKn(value, unit), unit);
  const isConfirmed =
    rule !== undefined &&
    formatThreshold(threshold) === formatThreshold(rule.threshold);

  const renderStepButton = (sign: 1 | -1): ReactNode => (
    <IconButton
      icon={sign > 0 ? 'plus' : 'minus'}
      accessibilityLabel={t(
        sign > 0 ? 'watch.raiseThreshold' : 'watch.lowerThreshold',
      )}
      onPress={() =>
        setThreshold(value =>
          Number((value + sign * thresholdStep).toFixed(decimals)),
        )
      }
    />
  );
  const confirmThreshold = (): void =>
    onAction(
      rule
        ? { name: 'setThreshold', ruleId: rule.id, threshold, unit }
        : { name: 'addRule', deviceId: device.id, threshold, unit },
    );

  return (
    <View style={styles.editor}>
      <BackTitle onPress={onBack}>
        <AppText variant="caption" color="textSecondary">
          {t(`watch.rule.${rule?.direction ?? 'above'}`)}
          {device.rules.length > 1 && ` ${ruleNumber}/${device.rules.length}`}
        </AppText>
      </BackTitle>
      <View style={styles.stepper}>
        {renderStepButton(-1)}
        <View style={styles.value}>
          <Measurement
            text={formatThreshold(threshold)}
            size="large"
            maxWidth={VALUE_WIDTH}
            color={isConfirmed ? 'text' : 'warning'}
            testID="watch-threshold"
          />
        </View>
        {renderStepButton(1)}
      </View>
      <AppText variant="caption" color="textSecondary">
        {rule?.isAfterTare ? t('watch.unitAfterTare', { unit }) : unit}
      </AppText>
      {isConfirmed ? (
        <Toggle
          accessibilityLabel={t('watch.alarmEnabled')}
          value={rule.enabled}
          isDisabled={isBusy}
          onChange={enabled =>
            onAction({ name: 'setRuleEnabled', ruleId: rule.id, enabled })
          }
        />
      ) : (
        <PillButton
          label={t(rule ? 'watch.confirm' : 'watch.addAlarm')}
          size="small"
          isDisabled={isBusy}
          onPress={confirmThreshold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 16 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  value: { width: VALUE_WIDTH, alignItems: 'center' },
});
