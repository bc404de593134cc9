import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PickerRow } from '../../components/PickerRow';
import { PillButton } from '../../components/PillButton';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/Toggle';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import {
  calculationFormSchema,
  createCalculationForm,
} from '../../core/calculations/calculationForm';
import { MAX_CALCULATION_COUNT } from '../../core/calculations/CalculationManager';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import {
  CALCULATION_OPS,
  MIN_INPUT_COUNT,
  type CalculationFields,
} from '../../types/calculation';
import type { ScreenProps } from '../../types/navigation';
import { FORCE_UNITS } from '../../types/units';
import { AngleFields } from './AngleFields';
import { InputPicker } from './InputPicker';

export function CalculationEditorScreen({
  navigation,
  route,
}: ScreenProps<'CalculationEditor'>): ReactElement {
  const { t } = useTranslation();
  const { calculations, devices, settings, toasts } = useRuntime();
  const pro = useEntitlement('pro');
  const { calculationId } = route.params;
  const existingFields =
    calculationId === undefined
      ? undefined
      : calculations.getCalculation(calculationId);
  const occupiedSlots = devices.listDevices().map(device => device.slot);

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(calculationFormSchema),
    defaultValues: createCalculationForm(
      existingFields ?? {
        name: t('calculations.form.defaultName'),
        op: 'sum',
        deviceSlots:
          occupiedSlots.length >= MIN_INPUT_COUNT ? occupiedSlots : [1, 2],
        anglesDeg: [],
        unit: settings.getSettings().unit,
        isPinned: true,
      },
    ),
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  // RecordStorage reports the `notSaved` status; the form stays open for another try.
  const saveCalculation = (fields: CalculationFields): void => {
    // A second tap during the closing transition would add a duplicate.
    if (!navigation.isFocused()) {
      return;
    }
    const { status } = calculations.saveCalculation(fields, calculationId);
    if (status === 'saved') {
      guard.allowLeaving();
      navigation.goBack();
    } else if (status === 'needsPro') {
      pro.openUpgrade();
    } else if (status === 'tooMany') {
      toasts.emit({
        tone: 'warning',
        title: t('calculations.form.tooMany', { max: MAX_CALCULATION_COUNT }),
      });
    }
  };

  return (
    <Screen
      title={t(
        existingFields
          ? 'calculations.form.editTitle'
          : 'calculations.form.newTitle',
      )}
      footer={
        <PillButton
          label={t('common.save')}
          onPress={handleSubmit(saveCalculation)}
        />
      }
    >
      <Card>
        <TextField control={control} name="name" label={t('common.name')} />
      </Card>
      <Controller
        control={control}
        name="op"
        render={({ field }) => (
          <PillSelector
            accessibilityLabel={t('calculations.form.operation')}
            options={CALCULATION_OPS.map(value => ({
              value,
              label: t(`calculations.ops.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <InputPicker control={control} />
      <AngleFields control={control} />
      <Card>
        <Controller
          control={control}
          name="unit"
          render={({ field }) => (
            <PickerRow
              icon="weight-hanging"
              title={t('calculations.form.unit')}
              options={FORCE_UNITS.map(value => ({ value, label: value }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="isPinned"
          render={({ field }) => (
            <ToggleRow
              icon="thumbtack"
              title={t('calculations.form.pin')}
              subtitle={t('calculations.form.pinHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {guard.dialog}
    </Screen>
  );
}
