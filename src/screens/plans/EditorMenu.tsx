import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { WHOLE_PHOTO } from '../../core/plans/geometry';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import { RenamePlanDialog } from './RenamePlanDialog';
import { usePointActions } from './usePointActions';

interface EditorMenuProps {
  draft: PlanDraft;
  onReplacePhoto(): void;
}

export function EditorMenu({
  draft,
  onReplacePhoto,
}: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const name = useStore(draft.store, state => state.plan.name);
  const { addPoint } = usePointActions(draft);
  const [openDialog, setOpenDialog] = useState<'menu' | 'rename' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <IconButton
        icon="ellipsis"
        accessibilityLabel={t('common.moreActions')}
        onPress={() => setOpenDialog('menu')}
      />
      <ActionSheet
        isVisible={openDialog === 'menu'}
        title={name}
        onDismiss={closeDialog}
        actions={[
          {
            label: t('plans.point.add'),
            icon: 'plus',
            onPress: () => addPoint(WHOLE_PHOTO.center),
          },
          {
            label: t('plans.rename'),
            icon: 'pen',
            onPress: () => setOpenDialog('rename'),
          },
          {
            label: t('plans.editor.replacePhoto'),
            description: t('plans.editor.replacePhotoHint'),
            icon: 'image',
            onPress: onReplacePhoto,
          },
        ]}
      />
      <RenamePlanDialog
        isVisible={openDialog === 'rename'}
        name={name}
        onRename={newName => draft.renamePlan(newName)}
        onClose={closeDialog}
      />
    </>
  );
}
