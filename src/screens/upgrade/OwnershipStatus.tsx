import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { OptionStatus } from '../../core/billing/getOptionStatus';
import { formatDate } from '../../core/format/dates';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { BillingPeriod, Entitlement } from '../../types/entitlement';

interface OwnershipStatusProps {
  status: OptionStatus;
  selectedPeriod: BillingPeriod;
}

/** Renders nothing for an option that is neither owned nor pending. */
export function OwnershipStatus({
  status,
  selectedPeriod,
}: OwnershipStatusProps): ReactElement {
  const { t } = useTranslation();
  const { lifetime, subscription, isPending } = status;
  const purchase = lifetime ?? subscription;
  const isOtherSubscriptionSelected =
    !lifetime &&
    subscription &&
    selectedPeriod !== 'lifetime' &&
    selectedPeriod !== subscription.period;
  return (
    <>
      {purchase && <ActiveLabel purchase={purchase} />}
      {isPending && (
        <Notice
          icon="hourglass-half"
          title={t('billing.pending')}
          message={t('billing.pendingHint')}
        />
      )}
      {lifetime && subscription && (
        <Notice message={t('billing.stillSubscribed')} />
      )}
      {isOtherSubscriptionSelected && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('billing.changePeriodHint')}
        </AppText>
      )}
    </>
  );
}

function ActiveLabel({
  purchase: { expiresAt, period },
}: {
  purchase: Entitlement;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useRuntime();
  // During a billing grace period the option is active past its date.
  const hasFutureExpiry =
    expiresAt !== null && Date.parse(expiresAt) > clock.getWallTimeMs();
  return (
    <View style={styles.pill}>
      <Icon name="circle-check" size={14} color="accent" />
      <AppText variant="subheader" color="accent" style={styles.label}>
        {hasFutureExpiry
          ? t('billing.activeUntil', { date: formatDate(expiresAt) })
          : t(`billing.active.${period}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: 50,
    paddingHorizontal: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.rowGap,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
  label: { flexShrink: 1 },
}));
