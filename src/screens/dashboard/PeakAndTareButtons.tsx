import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { PillButton } from '../../components/PillButton';
import { useIsShortScreen } from '../../hooks/useContentSize';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import type { Device } from '../../types/device';

export function PeakAndTareButtons({
  device,
}: {
  device: Device;
}): ReactElement {
  const { t } = useTranslation();
  const { devices, toasts } = useRuntime();
  const size = useIsShortScreen() ? 'small' : 'large';
  const lacksValue = useLiveStore(
    devices.liveStore,
    state => state.values[device.id]?.freshness !== 'live',
  );
  const refusal = device.isTareLocked
    ? 'recording'
    : lacksValue
      ? 'noCurrentValue'
      : null;

  const tareDevice = (): void => {
    const result = devices.tare(device.id);
    if (result !== 'changed') {
      toasts.emit({
        tone: 'warning',
        title: t(`dashboard.tareRefusal.${result}`),
      });
    }
  };

  return (
    <View style={styles.container}>
      {refusal && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`dashboard.tareRefusal.${refusal}`)}
        </AppText>
      )}
      <ButtonRow>
        <PillButton
          label={t('dashboard.resetPeak')}
          icon="rotate-left"
          variant="secondary"
          size={size}
          onPress={() => devices.resetPeak(device.id)}
        />
        <PillButton
          label={t('live.tare')}
          icon="scale-balanced"
          variant="secondary"
          size={size}
          isDisabled={refusal !== null}
          onPress={tareDevice}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
