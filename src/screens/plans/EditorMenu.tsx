import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MenuButton } from '../../components/MenuButton';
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
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = (): void => setIsRenaming(false);
  return (
    <>
      <MenuButton
        accessibilityLabel={t('common.moreActions')}
        title={name}
        actions={[
          {
            label: t('plans.point.add'),
            icon: 'plus',
            onPress: () => addPoint(WHOLE_PHOTO.center),
          },
          {
            label: t('plans.rename'),
            icon: 'pen',
            onPress: () => setIsRenaming(true),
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
        isVisible={isRenaming}
        name={name}
        onRename={newName => draft.renamePlan(newName)}
        onClose={closeDialog}
      />
    </>
  );
}
