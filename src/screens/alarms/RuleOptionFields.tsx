import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { PillSelector } from '../../components/PillSelector';
import { ToggleRow } from '../../components/Toggle';
import type {
  RuleFormResult,
  RuleFormValues,
} from '../../core/alarms/ruleForm';
import { useRuntime } from '../../hooks/useRuntime';
import { RULE_SOUNDS, type RuleSettings } from '../../types/alarm';
import type { AlarmTarget } from './useAlarmTargets';

interface FieldProps {
  control: Control<RuleFormValues, unknown, RuleFormResult>;
}

interface RuleOptionFieldsProps extends FieldProps {
  copyTargets: readonly AlarmTarget[];
}

export function RuleOptionFields({
  control,
  copyTargets,
}: RuleOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime().services;
  return (
    <>
      <SoundField control={control} />
      <Card title={t('alarms.form.options')}>
        <ToggleField
          control={control}
          name="vibrate"
          icon="mobile-screen"
          title={t('alarms.form.vibrate')}
        />
        <ToggleField
          control={control}
          name="notify"
          icon="bell"
          title={t('alarms.form.notify')}
          subtitle={t(`alarms.form.notifyHints.${platform}`)}
        />
        <ToggleField
          control={control}
          name="repeat"
          icon="repeat"
          title={t('alarms.form.repeat')}
        />
      </Card>
      <Card>
        <ToggleField
          control={control}
          name="enabled"
          icon="power-off"
          title={t('alarms.form.enabled')}
        />
        {copyTargets.length > 0 && (
          <ToggleField
            control={control}
            name="shouldCopy"
            icon="copy"
            title={t('alarms.form.copy')}
            subtitle={copyTargets.map(({ name }) => name).join(', ')}
          />
        )}
      </Card>
    </>
  );
}

function SoundField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { soundPlayer } = useRuntime().services;
  const { field } = useController({ control, name: 'sound' });

  const previewSound = (sound: RuleSettings['sound']): void => {
    soundPlayer.stopAll();
    if (sound !== 'none') {
      soundPlayer.play(sound);
    }
  };

  return (
    <Card
      title={t('alarms.form.sound')}
      trailing={
        <PillButton
          label={t('alarms.form.playSound')}
          accessibilityLabel={t('alarms.form.playSoundLabel')}
          icon="play"
          variant="link"
          size="small"
          isDisabled={field.value === 'none'}
          onPress={() => previewSound(field.value)}
        />
      }
    >
      <PillSelector
        accessibilityLabel={t('alarms.form.sound')}
        options={RULE_SOUNDS.map(value => ({
          value,
          label: t(`alarms.sounds.${value}`),
        }))}
        value={field.value}
        onChange={sound => {
          field.onChange(sound);
          previewSound(sound);
        }}
      />
    </Card>
  );
}

interface ToggleFieldProps extends FieldProps {
  name: FieldPathByValue<RuleFormValues, boolean>;
  icon: IconName;
  title: string;
  subtitle?: string;
}

function ToggleField({
  control,
  name,
  ...rowProps
}: ToggleFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <ToggleRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}
