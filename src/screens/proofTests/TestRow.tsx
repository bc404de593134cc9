import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../core/format/dates';
import { summarizeCriteria } from '../../core/proofTests/proofTexts';
import { useSetting } from '../../hooks/useSetting';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import type { ProofTest } from '../../types/proofTest';
import { getTestStatus, VERDICT_APPEARANCES } from './verdictAppearance';

interface TestRowProps {
  test: ProofTest;
  /** Undefined unless the row is a checkbox. */
  isSelected: boolean | undefined;
  onPress(testId: string): void;
}

export const TestRow = memo(function TestRow({
  test,
  isSelected,
  onPress,
}: TestRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useSetting('unit');
  const status = getTestStatus(test);
  const { icon, color } = VERDICT_APPEARANCES[status];
  const statusLabel = t(`proofTests.verdict.${status}`);
  const isSimulated = test.device.transport === 'sim';
  const summary = [
    formatTime(test.startedAt),
    summarizeCriteria(test, unit),
    test.client,
  ].filter(Boolean);
  const hint = [statusLabel, isSimulated && t('common.sim'), ...summary];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={test.item}
      accessibilityHint={hint.filter(Boolean).join(', ')}
      onPress={() => onPress(test.id)}
      style={styles.row}
    >
      {isSelected !== undefined && (
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon name="check" size={12} color="onFill" />}
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label" numberOfLines={2} style={styles.item}>
            {test.item}
          </AppText>
          {isSimulated && <SimBadge />}
          <View style={styles.status}>
            <IconLabel icon={icon} label={statusLabel} color={color} />
          </View>
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {summary.join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.row,
    backgroundColor: colors.elevated,
  },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: RADIUS.full,
  },
  checked: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  item: { flexShrink: 1, maxWidth: '100%' },
  status: { marginLeft: 'auto' },
}));
