import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import type { CalculationForm } from '../../core/calculations/calculationForm';
import { useDevices } from '../../hooks/useDevices';
import type { CalculationFields } from '../../types/calculation';
import { SLOTS, type Slot } from '../../types/device';

export interface CalculationControlProps {
  control: Control<CalculationForm, unknown, CalculationFields>;
}

/** The chosen slots in order, then those that can be added. */
export function InputPicker({
  control,
}: CalculationControlProps): ReactElement {
  const { t } = useTranslation();
  const devices = useDevices();
  const isOrderRelevant = useWatch({ control, name: 'op' }) === 'difference';
  const { field, fieldState } = useController({ control, name: 'deviceSlots' });
  const chosenSlots = field.value;

  const getDeviceName = (slot: Slot): string =>
    devices.find(device => device.slot === slot)?.name ??
    t('calculations.emptySlot');
  const moveUp = (index: number): void => {
    const slots = [...chosenSlots];
    [slots[index - 1], slots[index]] = [slots[index], slots[index - 1]];
    field.onChange(slots);
  };

  return (
    <Card
      title={t('calculations.form.inputs')}
      trailing={t('calculations.form.inputCount', {
        count: chosenSlots.length,
      })}
    >
      {chosenSlots.map((slot, index) => (
        <Row
          key={slot}
          leading={<SlotBadge slot={slot} />}
          title={getDeviceName(slot)}
          trailing={
            <View style={styles.buttons}>
              {isOrderRelevant && index > 0 && (
                <IconButton
                  icon="arrow-up"
                  variant="plain"
                  accessibilityLabel={t('calculations.form.moveInputUp', {
                    slot,
                  })}
                  onPress={() => moveUp(index)}
                />
              )}
              <IconButton
                icon="xmark"
                variant="plain"
                accessibilityLabel={t('calculations.form.removeInput', {
                  slot,
                })}
                onPress={() =>
                  field.onChange(chosenSlots.filter(other => other !== slot))
                }
              />
            </View>
          }
        />
      ))}
      {SLOTS.filter(slot => !chosenSlots.includes(slot)).map(slot => (
        <Row
          key={slot}
          isPlaceholder
          icon="plus"
          title={t('calculations.form.addInput', { slot })}
          value={getDeviceName(slot)}
          onPress={() => field.onChange([...chosenSlots, slot])}
        />
      ))}
      {fieldState.error?.message !== undefined && (
        <Notice tone="danger" message={fieldState.error.message} />
      )}
      {isOrderRelevant && (
        <Notice tone="info" message={t('calculations.form.differenceHint')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
