import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../hooks/useEntitlement';
import type { PaidOption } from '../types/entitlement';
import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';

interface LockedFeatureProps {
  option: PaidOption;
  icon: IconName;
  title: string;
  /** What the feature does. */
  message: string;
}

/** Stands in for a paid feature: says what it does and which option unlocks it. */
export function LockedFeature({
  option,
  ...viewProps
}: LockedFeatureProps): ReactElement {
  const { t } = useTranslation();
  const { openUpgrade } = useEntitlement(option);
  const label = t('billing.unlock', {
    name: t(`billing.options.${option}.name`),
  });
  return <EmptyView {...viewProps} action={{ label, onPress: openUpgrade }} />;
}
