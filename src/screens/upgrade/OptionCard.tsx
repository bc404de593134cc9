import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { PillButton } from '../../components/PillButton';
import { getOptionStatus } from '../../core/billing/getOptionStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { BillingPeriod, PaidOption } from '../../types/entitlement';
import { OwnershipStatus } from './OwnershipStatus';
import { useStoreActions } from './useStoreActions';

const OPTION_ICONS: Record<PaidOption, IconName> = {
  pro: 'map-pin',
  multilog: 'layer-group',
  wifi: 'wifi',
};

interface OptionCardProps {
  option: PaidOption;
  period: BillingPeriod;
}

export function OptionCard({ option, period }: OptionCardProps): ReactElement {
  const { t } = useTranslation();
  const entitlements = useStore(
    useRuntime().entitlements.store,
    state => state.entitlements,
  );
  const status = getOptionStatus(entitlements, option);
  return (
    <Card>
      <View style={styles.summary}>
        <IconCircle icon={OPTION_ICONS[option]} />
        <View style={styles.texts}>
          <AppText role="heading" variant="header">
            {t(`billing.options.${option}.name`)}
          </AppText>
          <AppText color="textSecondary">
            {t(`billing.options.${option}.description`)}
          </AppText>
        </View>
      </View>
      <OwnershipStatus status={status} selectedPeriod={period} />
      {status.purchasablePeriods.includes(period) && (
        <BuyButton
          option={option}
          period={period}
          isSubscribed={status.subscription !== undefined}
        />
      )}
    </Card>
  );
}

function BuyButton({
  option,
  period,
  isSubscribed,
}: OptionCardProps & { isSubscribed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { offers, offerStatus, openRequest } = useStore(
    useRuntime().purchases.store,
  );
  const { buyOption } = useStoreActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const offer = offers.find(
    other => other.key === option && other.period === period,
  );

  if (!offer) {
    const isLoading = offerStatus === 'loading';
    return (
      <PillButton
        label={t(isLoading ? 'billing.loadingPrice' : 'billing.noPrice')}
        variant="secondary"
        isLoading={isLoading}
        isDisabled
        onPress={() => {}}
      />
    );
  }

  const name = t(`billing.options.${option}.name`);
  const price = t(`billing.prices.${period}`, { price: offer.displayPrice });
  const startPurchase = (): void => {
    setIsConfirming(false);
    buyOption(option, period);
  };
  return (
    <>
      <PillButton
        label={price}
        accessibilityLabel={t('billing.buyLabel', { name, price })}
        isLoading={openRequest === option}
        isDisabled={openRequest !== null}
        onPress={isSubscribed ? () => setIsConfirming(true) : startPurchase}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('billing.lifetimeConfirmation.title', { name })}
        message={t('billing.lifetimeConfirmation.message')}
        confirmLabel={t('billing.lifetimeConfirmation.confirm')}
        onConfirm={startPurchase}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: SPACING.cardGap,
    padding: SPACING.rowGap,
    paddingBottom: 4,
  },
  texts: { flex: 1 },
});
