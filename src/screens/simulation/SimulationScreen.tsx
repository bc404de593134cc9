import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { PickerRow } from '../../components/PickerRow';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { SIMULATORS } from '../../core/links/simulation/simulators';
import { useDevice } from '../../hooks/useDevices';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { SLOTS } from '../../types/device';
import type { ScreenProps } from '../../types/navigation';
import { DeviceRow } from '../devices/DeviceRow';
import { CardNote } from './CardNote';
import { ParameterForm } from './ParameterForm';
import { SimulationToggle } from './SimulationToggle';
import { useSimulationSettings } from './useSimulationSettings';

export function SimulationScreen({
  route,
}: ScreenProps<'Simulation'>): ReactElement {
  const { t } = useTranslation();
  const knownDevices = useStore(
    useRuntime().devices.store,
    state => state.knownDevices,
  );
  const { changeSettings, dialog } = useSimulationSettings();
  const count = useSetting('simDevices');
  const unit = useSetting('unit');
  const [chosenId, setChosenId] = useState(route.params?.deviceId);
  const simulators = SIMULATORS.slice(0, count);
  const selectedId = (
    simulators.find(({ id }) => id === chosenId) ?? simulators[0]
  ).id;
  const device = useDevice(selectedId);
  return (
    <Screen
      title={t('simulation.title')}
      footer={device && <DeviceRow device={device} />}
    >
      <Card>
        <SimulationToggle />
        <CardNote text={t('simulation.countLabel')} />
        <PillSelector
          accessibilityLabel={t('simulation.countLabel')}
          value={count}
          onChange={simDevices => changeSettings({ simDevices })}
          options={SLOTS.map(value => ({
            value,
            label: String(value),
            accessibilityLabel: t('simulation.deviceCount', { count: value }),
          }))}
        />
      </Card>
      {count > 1 && (
        <Card>
          <PickerRow
            icon="sliders"
            title={t('simulation.chooseDevice')}
            value={selectedId}
            onChange={id => setChosenId(id)}
            options={simulators.map(({ id, name }) => ({
              value: id,
              label: knownDevices[id]?.name ?? name,
            }))}
          />
        </Card>
      )}
      <ParameterForm
        key={`${selectedId} ${unit}`}
        deviceId={selectedId}
        unit={unit}
      />
      {dialog}
    </Screen>
  );
}
