import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DialogButtons } from '../../components/DialogButtons';
import { PillSelector } from '../../components/PillSelector';
import { NumberField } from '../../components/TextField';
import {
  createForceSchema,
  formatForceInput,
} from '../../core/forms/fieldSchemas';
import { useSetting } from '../../hooks/useSetting';
import { ALARM_DIRECTIONS } from '../../types/alarm';
import type { LogThreshold } from '../../types/log';

interface ThresholdFormProps {
  threshold: LogThreshold | undefined;
  onSubmit(threshold: LogThreshold): void;
  onCancel(): void;
}

export function ThresholdForm({
  threshold,
  onSubmit,
  onCancel,
}: ThresholdFormProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const [direction, setDirection] = useState(threshold?.direction ?? 'above');
  const initialKn = threshold?.thresholdKn;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      force: initialKn === undefined ? '' : formatForceInput(initialKn, unit),
    },
    resolver: zodResolver(
      z.object({ force: createForceSchema({ unit, initialKn }) }),
    ),
  });
  const submit = handleSubmit(({ force }) =>
    onSubmit({ direction, thresholdKn: force }),
  );
  return (
    <>
      <PillSelector<LogThreshold['direction']>
        accessibilityLabel={t('logDetail.threshold.direction')}
        options={ALARM_DIRECTIONS.map(value => ({
          value,
          label: t(`logDetail.threshold.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      <NumberField
        control={control}
        name="force"
        label={t('logDetail.threshold.label')}
        unit={unit}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <DialogButtons
        confirmLabel={t('logDetail.threshold.apply')}
        onConfirm={submit}
        onCancel={onCancel}
      />
    </>
  );
}
