import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { includesEntitlement } from '../../core/billing/EntitlementManager';
import { useRuntime } from '../../hooks/useRuntime';
import {
  BILLING_PERIODS,
  PAID_OPTIONS,
  type BillingPeriod,
} from '../../types/entitlement';
import type { ScreenProps } from '../../types/navigation';
import { OptionCard } from './OptionCard';
import { useStoreActions } from './useStoreActions';

export function UpgradeScreen({
  navigation,
  route,
}: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { entitlements, storeStatus } = useStore(runtime.entitlements.store);
  const { offerStatus, openRequest } = useStore(runtime.purchases.store);
  const { reloadStore, restorePurchases, manageSubscriptions } =
    useStoreActions();
  const [period, setPeriod] = useState<BillingPeriod>('year');

  const requestedKey = route.params?.entitlementKey;
  const isRequestGranted =
    requestedKey !== undefined &&
    includesEntitlement(entitlements, requestedKey);
  const hasSubscription = entitlements.some(
    entitlement => entitlement.active && entitlement.period !== 'lifetime',
  );
  const options = [...PAID_OPTIONS].sort(
    (first, second) =>
      Number(second === requestedKey) - Number(first === requestedKey),
  );

  useEffect(reloadStore, [reloadStore]);
  useEffect(() => {
    if (isRequestGranted) {
      navigation.goBack();
    }
  }, [isRequestGranted, navigation]);

  return (
    <Screen
      title={t('billing.title')}
      footer={
        <PillButton
          label={t('billing.restore')}
          variant="outline"
          isLoading={openRequest === 'restore'}
          isDisabled={openRequest !== null}
          onPress={restorePurchases}
        />
      }
    >
      {requestedKey && (
        <Notice
          tone="info"
          icon="lock"
          message={t(`billing.gate.${requestedKey}`)}
        />
      )}
      {(storeStatus === 'unavailable' || offerStatus === 'unavailable') && (
        <Notice
          title={t('billing.unavailable.title')}
          message={t('billing.unavailable.message')}
          action={{ label: t('common.tryAgain'), onPress: reloadStore }}
        />
      )}
      <PillSelector
        accessibilityLabel={t('billing.periodLabel')}
        options={BILLING_PERIODS.map(value => ({
          value,
          label: t(`billing.periods.${value}`),
        }))}
        value={period}
        onChange={value => setPeriod(value)}
      />
      {options.map(option => (
        <OptionCard key={option} option={option} period={period} />
      ))}
      {hasSubscription && (
        <PillButton
          label={t('billing.manage')}
          variant="secondary"
          onPress={manageSubscriptions}
        />
      )}
      <AppText variant="captionStrong" color="textSecondary" isCentered>
        {t('billing.included')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('billing.terms')}
      </AppText>
      <PillButton
        label={t('billing.termsLink')}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
