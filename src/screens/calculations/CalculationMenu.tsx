import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuButton } from '../../components/MenuButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import type { Calculation } from '../../types/calculation';

export function CalculationMenu({
  calculation: { id, name },
}: {
  calculation: Calculation;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { calculations } = useRuntime();
  const pro = useEntitlement('pro');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const closeDialog = (): void => setIsConfirmingDelete(false);
  return (
    <>
      <MenuButton
        variant="plain"
        accessibilityLabel={t('calculations.actionsLabel', { name })}
        title={name}
        actions={[
          {
            label: t('calculations.edit'),
            icon: pro.isUnlocked ? 'pen' : 'lock',
            onPress: () =>
              pro.runIfUnlocked(() =>
                navigation.navigate('CalculationEditor', { calculationId: id }),
              ),
          },
          {
            label: t('calculations.addAlarm'),
            icon: 'bell',
            onPress: () => navigation.navigate('AlarmRule', { targetId: id }),
          },
          {
            label: t('calculations.resetPeak'),
            icon: 'rotate-left',
            onPress: () => calculations.resetPeak(id),
          },
          {
            label: t('common.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t('calculations.deleteConfirmation.title', { name })}
        message={t('calculations.deleteConfirmation.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          calculations.deleteCalculation(id);
        }}
      />
    </>
  );
}
