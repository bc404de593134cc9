import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { NearbyCell } from '../../types/bluetooth';
import { ConnectButton } from './ConnectButton';
import { useDeviceName } from './useDeviceName';

/** Each bar's height, and the weakest signal that fills it. */
const SIGNAL_BARS = [
  { height: 5, minRssiDbm: -100 },
  { height: 9, minRssiDbm: -85 },
  { height: 13, minRssiDbm: -72 },
  { height: 17, minRssiDbm: -60 },
];

export function NearbyCellRow({ cell }: { cell: NearbyCell }): ReactElement {
  const { t } = useTranslation();
  const { id, name, rssiDbm } = cell;
  const knownName = useDeviceName(id);
  // Every cell advertises the same name, so the end of its id tells new ones apart.
  const idSuffix = id.slice(-5);
  const details = knownName ? [name] : [t('devices.nearby.new'), idSuffix];
  if (rssiDbm !== null) {
    details.push(
      t('devices.nearby.signal', { rssi: String(rssiDbm).replace('-', '−') }),
    );
  }
  return (
    <Row
      leading={<SignalBars rssiDbm={rssiDbm ?? -Infinity} />}
      title={knownName ?? name}
      subtitle={details.join(' · ')}
      trailing={
        <ConnectButton
          identity={cell}
          name={knownName ?? `${name} ${idSuffix}`}
        />
      }
    />
  );
}

function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {SIGNAL_BARS.map(({ height, minRssiDbm }) => (
        <View
          key={height}
          style={[
            styles.bar,
            rssiDbm >= minRssiDbm && styles.filled,
            { height },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
}));
