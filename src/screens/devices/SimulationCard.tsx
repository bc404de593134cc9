import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SIMULATORS } from '../../core/links/simulation/simulators';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSetting';
import type { DeviceIdentity } from '../../types/device';
import { SimulationToggle } from '../simulation/SimulationToggle';
import { ConnectButton } from './ConnectButton';
import { useDeviceName } from './useDeviceName';
import { useUnconnected } from './useUnconnected';

export function SimulationCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOn = useSetting('simulationOn');
  const count = useSetting('simDevices');
  const idleSimulators = useUnconnected(SIMULATORS.slice(0, count));
  return (
    <Card>
      <SimulationToggle />
      {isOn && (
        <>
          <Row
            icon="sliders"
            title={t('simulation.parameters')}
            subtitle={t('simulation.deviceCount', { count })}
            hasChevron
            onPress={() => navigation.navigate('Simulation')}
          />
          {idleSimulators.map(simulator => (
            <IdleSimulatorRow key={simulator.id} simulator={simulator} />
          ))}
        </>
      )}
    </Card>
  );
}

function IdleSimulatorRow({
  simulator,
}: {
  simulator: DeviceIdentity;
}): ReactElement {
  const { t } = useTranslation();
  const name = useDeviceName(simulator.id) ?? simulator.name;
  return (
    <Row
      icon="link-slash"
      iconColor="textSecondary"
      title={name}
      subtitle={t('devices.transports.sim')}
      trailing={<ConnectButton identity={simulator} name={name} />}
    />
  );
}
