import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { MenuButton } from '../../components/MenuButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { Device } from '../../types/device';

export function DeviceMenuButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const params = { deviceId: device.id };
  const actions: SheetAction[] = [
    {
      icon: 'bell',
      label: t('dashboard.menu.addAlarm'),
      onPress: () => navigation.navigate('AlarmRule', { targetId: device.id }),
    },
    {
      icon: 'chart-line',
      label: t('dashboard.menu.logs'),
      onPress: () => openTab('Logs'),
    },
    {
      icon: 'clipboard-check',
      label: t('dashboard.menu.proofTest'),
      onPress: () => navigation.navigate('ProofTestSetup', params),
    },
    {
      icon: 'id-card',
      label: t('dashboard.menu.cellDetails'),
      onPress: () => navigation.navigate('CellDetails', params),
    },
  ];
  if (device.transport === 'sim') {
    actions.push({
      icon: 'wave-square',
      label: t('dashboard.menu.simulation'),
      onPress: () => navigation.navigate('Simulation', params),
    });
  }
  return (
    <MenuButton
      accessibilityLabel={t('common.moreActions')}
      title={device.name}
      actions={actions}
    />
  );
}
