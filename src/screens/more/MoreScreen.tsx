import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { includesEntitlement } from '../../core/billing/EntitlementManager';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { PAID_OPTIONS } from '../../types/entitlement';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const repeaterMode = useStore(runtime.repeater.store, state => state.mode);
  const entitlements = useStore(
    runtime.entitlements.store,
    state => state.entitlements,
  );
  const names = PAID_OPTIONS.filter(option =>
    includesEntitlement(entitlements, option),
  )
    .map(option => t(`billing.options.${option}.name`))
    .join(', ');
  return (
    <Screen title={t('common.tabs.More')}>
      <Card title={t('more.tools')}>
        <Row
          icon="clipboard-check"
          title={t('more.proofTests.title')}
          subtitle={t('more.proofTests.subtitle')}
          hasChevron
          onPress={() => navigation.navigate('ProofTests')}
        />
        <Row
          icon="tower-broadcast"
          title={t('more.repeater.title')}
          subtitle={t('more.repeater.subtitle')}
          badge={
            repeaterMode !== 'off' && (
              <Badge
                label={t(`more.repeaterModes.${repeaterMode}`)}
                color="accent"
              />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('Repeater')}
        />
      </Card>
      <Card title={t('more.app')}>
        <Row
          icon="unlock"
          title={t('billing.title')}
          subtitle={
            names === ''
              ? t('more.upgrade.subtitle')
              : t('more.upgrade.active', { names })
          }
          hasChevron
          onPress={() => navigation.navigate('Upgrade')}
        />
        <Row
          icon="gear"
          title={t('settings.title')}
          subtitle={t('more.settingsSubtitle')}
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
        <Row
          icon="shield-halved"
          title={t('about.title')}
          subtitle={t('more.aboutSubtitle')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
