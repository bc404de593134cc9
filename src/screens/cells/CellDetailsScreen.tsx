import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SimBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { SlotBadge } from '../../components/SlotBadge';
import { NumberField, TextField } from '../../components/TextField';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import {
  createCellFormSchema,
  getCellFormValues,
} from '../../core/cells/cellForm';
import { useCellDetails } from '../../hooks/useCellDetails';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { CellDetails } from '../../types/cell';
import type { ScreenProps } from '../../types/navigation';
import { CellWarnings } from './CellWarnings';

export function CellDetailsScreen({
  route,
  navigation,
}: ScreenProps<'CellDetails'>): ReactElement {
  const { t } = useTranslation();
  const { cells, devices, toasts } = useRuntime();
  const { deviceId } = route.params;
  const device = useStore(devices.store, state => state.knownDevices[deviceId]);
  const details = useCellDetails(deviceId);
  // The capacity field holds text in this unit, so it must not change.
  const [unit] = useState(useSetting('unit'));
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getCellFormValues(details, unit),
    resolver: zodResolver(createCellFormSchema(details, unit)),
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  const saveDetails = (newDetails: CellDetails): void => {
    if (!cells.saveDetails(deviceId, newDetails)) {
      toasts.emit({ tone: 'danger', title: t('cells.notSaved') });
    } else if (navigation.isFocused()) {
      toasts.emit({ tone: 'success', title: t('cells.saved') });
      guard.allowLeaving();
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={t('cells.title')}
      footer={
        <PillButton
          label={t('common.save')}
          onPress={handleSubmit(saveDetails)}
        />
      }
    >
      <CellWarnings deviceId={deviceId} />
      <Card
        title={device?.name}
        leading={device && <SlotBadge slot={device.slot} />}
        badge={device?.transport === 'sim' && <SimBadge />}
      >
        <TextField
          control={control}
          name="serialNumber"
          label={t('cells.serialNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField
          control={control}
          name="capacityKn"
          label={t('cells.capacity')}
          unit={unit}
          hint={t('cells.capacityHint')}
        />
        <NumberField
          control={control}
          name="calibrationDueDate"
          label={t('cells.calibrationDue')}
          placeholder={t('cells.datePlaceholder')}
          hint={t('cells.dateHint')}
          keyboardType="numbers-and-punctuation"
        />
      </Card>
      <Notice tone="info" message={t('cells.intro')} />
      {guard.dialog}
    </Screen>
  );
}
