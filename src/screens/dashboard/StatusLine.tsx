import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { BatteryLevel } from '../../components/BatteryLevel';
import { IconLabel } from '../../components/IconLabel';
import {
  getConnectionStatus,
  type DeviceSnapshot,
} from '../../components/tile/deviceStatus';

export function StatusLine(snapshot: DeviceSnapshot): ReactElement {
  const { t } = useTranslation();
  const { device, value } = snapshot;
  const rateHz = value?.measuredRateHz ?? null;
  return (
    <View style={styles.line}>
      {device.transport === 'sim' && <SimBadge />}
      <IconLabel {...getConnectionStatus(snapshot)} />
      {rateHz !== null && (
        <AppText variant="caption" color="textSecondary">
          {t('dashboard.rate', { rateHz: Math.round(rateHz) })}
        </AppText>
      )}
      <BatteryLevel batteryPct={value?.batteryPct ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 16,
  },
});
