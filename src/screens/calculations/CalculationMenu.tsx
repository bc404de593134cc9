import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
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
  const [openDialog, setOpenDialog] = useState<'menu' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        accessibilityLabel={t('calculations.actionsLabel', { name })}
        onPress={() => setOpenDialog('menu')}
      />
      <ActionSheet
        isVisible={openDialog === 'menu'}
        title={name}
        onDismiss={closeDialog}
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
            onPress: () => setOpenDialog('delete'),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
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
