import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { PickerRow } from '../../components/PickerRow';
import { PillSelector } from '../../components/PillSelector';
import { NumberField } from '../../components/TextField';
import { ToggleRow } from '../../components/Toggle';
import {
  createParameterFormSchema,
  formatParameters,
  type ParameterName,
} from '../../core/links/simulation/parameterForm';
import { getPreset } from '../../core/links/simulation/presets';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import {
  SIMULATION_PRESETS,
  SIMULATION_RATES_HZ,
  type SimulationPreset,
} from '../../types/simulation';
import type { ForceUnit } from '../../types/units';
import { CardNote } from './CardNote';

interface ParameterFormProps {
  deviceId: string;
  unit: ForceUnit;
}

/** Applies each valid edit at once. An invalid one shows its error and changes nothing. */
export function ParameterForm({
  deviceId,
  unit,
}: ParameterFormProps): ReactElement {
  const { t } = useTranslation();
  const { simLink } = useRuntime();
  const parameters = useStore(simLink.store, state => state[deviceId]);
  const preset = getPreset(parameters);
  const schema = useMemo(() => createParameterFormSchema(unit), [unit]);
  const { control, reset } = useForm({
    mode: 'onChange',
    defaultValues: formatParameters(parameters, unit),
    resolver: zodResolver(schema),
  });

  const applyPreset = (newPreset: SimulationPreset): void => {
    simLink.applyPreset(deviceId, newPreset);
    reset(formatParameters(simLink.getParameters(deviceId), unit));
  };

  const renderField = (
    name: ParameterName,
    fieldUnit: string,
  ): ReactElement => (
    <View style={styles.field}>
      <NumberField
        control={control}
        name={name}
        label={t(`simulation.fields.${name}`)}
        unit={fieldUnit}
        selectTextOnFocus
        onChangeText={text => {
          const { success, data } = schema.shape[name].safeParse(text);
          if (success) {
            simLink.updateParameters(deviceId, { [name]: data });
          }
        }}
      />
    </View>
  );

  return (
    <>
      <Card title={t('simulation.force')}>
        <PillSelector
          accessibilityLabel={t('simulation.preset')}
          value={preset}
          onChange={applyPreset}
          options={SIMULATION_PRESETS.map(value => ({
            value,
            label: t(`simulation.presets.${value}`),
          }))}
        />
        <CardNote text={t(`simulation.presetHints.${preset}`)} />
        <View style={styles.fields}>
          {renderField('baseKn', unit)}
          {renderField('amplitudeKn', unit)}
          {renderField('periodSeconds', t('simulation.units.seconds'))}
          {renderField('noiseKn', unit)}
          {renderField('spikeKn', unit)}
          {renderField('spikeIntervalSeconds', t('simulation.units.seconds'))}
        </View>
      </Card>
      <Card title={t('simulation.batteryAndSignal')}>
        <View style={styles.fields}>
          {renderField('initialBatteryPct', t('simulation.units.percent'))}
          {renderField('minutesPerBatteryPct', t('simulation.units.minutes'))}
        </View>
        <ToggleRow
          icon="link-slash"
          title={t('simulation.dropSignal')}
          subtitle={t('simulation.dropSignalHint')}
          value={parameters.isSignalDropped}
          onChange={isSignalDropped =>
            simLink.updateParameters(deviceId, { isSignalDropped })
          }
        />
        <PickerRow
          icon="stopwatch"
          title={t('simulation.rate')}
          value={parameters.rateHz}
          onChange={rateHz => simLink.updateParameters(deviceId, { rateHz })}
          options={SIMULATION_RATES_HZ.map(rateHz => ({
            value: rateHz,
            label: t('simulation.rateOption', { rateHz }),
          }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.rowGap },
  field: { flexGrow: 1, flexBasis: '45%' },
});
