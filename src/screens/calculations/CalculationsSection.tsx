import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { LockedFeature } from '../../components/LockedFeature';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { MAX_CALCULATION_COUNT } from '../../core/calculations/CalculationManager';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalculations } from '../../hooks/useCalculations';
import { useEntitlement } from '../../hooks/useEntitlement';
import { CalculationCard } from './CalculationCard';

export function CalculationsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calculations = useCalculations();
  const pro = useEntitlement('pro');
  const addAction = {
    label: t('calculations.add'),
    onPress: () =>
      pro.runIfUnlocked(() => navigation.navigate('CalculationEditor', {})),
  };

  if (calculations.length === 0) {
    const message = t('calculations.empty.message');
    return pro.isUnlocked ? (
      <EmptyView
        icon="calculator"
        title={t('calculations.empty.title')}
        message={message}
        action={addAction}
      />
    ) : (
      <LockedFeature
        option="pro"
        icon="calculator"
        title={t('calculations.lockedTitle')}
        message={message}
      />
    );
  }
  return (
    <>
      {!pro.isUnlocked && (
        <Notice tone="info" icon="lock" message={t('calculations.expired')} />
      )}
      {calculations.map(calculation => (
        <CalculationCard key={calculation.id} calculation={calculation} />
      ))}
      {calculations.length < MAX_CALCULATION_COUNT ? (
        <PillButton {...addAction} icon={pro.isUnlocked ? 'plus' : 'lock'} />
      ) : (
        <Notice
          tone="info"
          message={t('calculations.form.tooMany', {
            max: MAX_CALCULATION_COUNT,
          })}
        />
      )}
    </>
  );
}
