import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Measurement } from '../components/Measurement';
import { SlotBadge } from '../components/SlotBadge';
import type { ForceUnit } from '../types/units';
import type { WatchDevice } from '../types/watch';
import { DeviceTags, getValueColor } from './DeviceTags';
import { BackTitle, Page, type CommandProps } from './Page';

const MAX_VALUE_WIDTH = 168;

interface DevicePageProps extends CommandProps {
  device: WatchDevice;
  unit: ForceUnit;
  onBack(): void;
  onOpenAlarms(): void;
}

export function DevicePage({
  device,
  unit,
  isBusy,
  onAction,
  onBack,
  onOpenAlarms,
}: DevicePageProps): ReactElement {
  const { t } = useTranslation();
  const { id, isRecording } = device;
  return (
    <Page style={styles.page}>
      <BackTitle onPress={onBack}>
        <SlotBadge
          slot={device.slot}
          size={20}
          variant={device.status === 'lost' ? 'lost' : undefined}
        />
        <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
          {device.name}
        </AppText>
      </BackTitle>
      <Measurement
        text={device.value}
        unit={unit}
        size="tile"
        maxWidth={MAX_VALUE_WIDTH}
        color={getValueColor(device)}
        testID="watch-value"
      />
      <View style={styles.line}>
        <DeviceTags device={device} />
        <AppText variant="caption" color="textSecondary">
          {t('watch.peak', { peak: device.peak })}
        </AppText>
      </View>
      <View style={[styles.line, styles.buttons]}>
        <IconButton
          icon={device.rules.some(rule => rule.enabled) ? 'bell' : 'bell-slash'}
          accessibilityLabel={t('watch.alarms')}
          onPress={onOpenAlarms}
        />
        <IconButton
          icon={isRecording ? 'stop' : 'circle'}
          variant={isRecording ? 'round' : 'primary'}
          color={isRecording ? 'danger' : 'onFill'}
          accessibilityLabel={t(
            isRecording ? 'watch.stopLog' : 'watch.startLog',
          )}
          isDisabled={isBusy}
          onPress={() =>
            onAction({
              name: 'setRecording',
              deviceId: id,
              isRecording: !isRecording,
            })
          }
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 10 },
  name: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
  },
  buttons: { marginTop: 6 },
});
