import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PickerRow } from '../../components/PickerRow';
import { PillSelector } from '../../components/PillSelector';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { SAMPLE_RATES_HZ, THEME_PREFERENCES } from '../../types/settings';
import { FORCE_UNITS } from '../../types/units';
import { WatchStatusRow } from './WatchStatusRow';

const WIFI_ONLY_RATE_HZ = 640;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { settings } = useRuntime();
  const current = useStore(settings.store);
  return (
    <Screen title={t('settings.title')}>
      <Card title={t('settings.measurement')}>
        <PickerRow
          icon="weight-hanging"
          title={t('settings.unit')}
          options={FORCE_UNITS.map(value => ({ value, label: value }))}
          value={current.unit}
          onChange={unit => settings.updateSettings({ unit })}
        />
        <PickerRow
          icon="stopwatch"
          title={t('settings.sampleRate')}
          subtitle={t('settings.sampleRateSubtitle')}
          options={SAMPLE_RATES_HZ.map(rate => ({
            value: rate,
            label: t(
              rate === WIFI_ONLY_RATE_HZ
                ? 'settings.wifiRate'
                : 'settings.rate',
              { rate },
            ),
          }))}
          value={current.sampleRateHz}
          onChange={sampleRateHz => settings.updateSettings({ sampleRateHz })}
        />
        <Notice tone="info" message={t('settings.sampleRateHint')} />
      </Card>
      <Card title={t('settings.appearance')}>
        <PillSelector
          accessibilityLabel={t('settings.appearance')}
          options={THEME_PREFERENCES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={current.theme}
          onChange={theme => settings.updateSettings({ theme })}
        />
      </Card>
      <Card title={t('settings.devices')}>
        <Row
          icon="wave-square"
          title={t('settings.simulation')}
          subtitle={t('settings.simulationSubtitle')}
          hasChevron
          onPress={() => navigation.navigate('Simulation')}
        />
        <WatchStatusRow />
      </Card>
    </Screen>
  );
}
