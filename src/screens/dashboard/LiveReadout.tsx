import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { formatForceWithUnit } from '../../core/units/force';
import { useDeviceSnapshot } from '../../hooks/useDeviceSnapshot';
import { useSetting } from '../../hooks/useSetting';
import type { Device } from '../../types/device';
import { DeviceChart } from './DeviceChart';
import { ForceReadout } from './ForceReadout';
import { LimitBar } from './LimitBar';
import { PeakAndTare } from './PeakAndTare';
import { StatusLine } from './StatusLine';

/** Everything on the dashboard that changes with the live value. */
export function LiveReadout({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const snapshot = useDeviceSnapshot(device);
  const { value } = snapshot;
  return (
    <>
      <StatusLine {...snapshot} />
      <ForceReadout {...snapshot} />
      <LimitBar {...snapshot} />
      {value?.isOverloaded && (
        <Notice tone="danger" message={t('dashboard.overloadNotice')} />
      )}
      {value && value.cellZeroKn !== 0 && (
        <Notice
          tone="info"
          message={t('dashboard.cellZeroNotice', {
            force: formatForceWithUnit(value.cellZeroKn, unit),
          })}
        />
      )}
      <Card style={styles.card}>
        <PeakAndTare device={device} value={value} />
        <DeviceChart device={device} value={value} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
