import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  PurchaseResult,
  RestoreResult,
} from '../../core/billing/PurchaseManager';
import { useRuntime } from '../../hooks/useRuntime';
import type { BillingPeriod, PaidOption } from '../../types/entitlement';
import type { ToastMessage } from '../../types/toast';

interface StoreActions {
  reloadStore(): void;
  buyOption(option: PaidOption, period: BillingPeriod): void;
  restorePurchases(): void;
  manageSubscriptions(): void;
}

/** Store requests that report their result in a toast. The option's card shows the remaining results. */
export function useStoreActions(): StoreActions {
  const { t } = useTranslation();
  const { entitlements, purchases, services, toasts } = useRuntime();
  return useMemo(() => {
    const unavailableToast: ToastMessage = {
      tone: 'warning',
      title: t('billing.unavailable.title'),
    };
    const showToast = (toast: ToastMessage | undefined): void =>
      toast && toasts.emit(toast);
    return {
      reloadStore() {
        void entitlements.refresh();
        void purchases.loadOffers();
      },
      async buyOption(option, period) {
        const name = t(`billing.options.${option}.name`);
        const resultToasts: Partial<Record<PurchaseResult, ToastMessage>> = {
          purchased: {
            tone: 'success',
            title: t('billing.results.purchased', { name }),
          },
          unconfirmed: {
            tone: 'warning',
            title: t('billing.results.unconfirmed'),
            body: t('billing.results.unconfirmedHint'),
          },
          failed: {
            tone: 'warning',
            title: t('billing.results.failed'),
            body: t('billing.results.failedHint'),
          },
        };
        showToast(resultToasts[await purchases.purchase(option, period)]);
      },
      async restorePurchases() {
        const resultToasts: Partial<Record<RestoreResult, ToastMessage>> = {
          restored: { tone: 'success', title: t('billing.results.restored') },
          nothingToRestore: {
            tone: 'warning',
            title: t('billing.results.nothingToRestore'),
          },
          failed: unavailableToast,
        };
        showToast(resultToasts[await purchases.restore()]);
      },
      manageSubscriptions() {
        services.billing
          .openSubscriptionManagement()
          .catch(() => showToast(unavailableToast));
      },
    };
  }, [entitlements, purchases, services, t, toasts]);
}
