import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuButton } from '../../components/MenuButton';
import { Row } from '../../components/Row';
import { formatDate } from '../../core/format/dates';
import { getPlanPhoto } from '../../core/plans/planPhotos';
import type { Plan } from '../../types/plan';
import { PlanThumbnail } from './PlanThumbnail';
import { RenamePlanDialog } from './RenamePlanDialog';

interface PlanRowProps {
  plan: Plan;
  isDraft?: boolean;
  onOpen(): void;
  /** Returns false when the name was not saved. */
  onRename(name: string): boolean | void;
  onDelete(): void;
}

type DialogName = 'rename' | 'delete';

export function PlanRow({
  plan,
  isDraft,
  onOpen,
  onRename,
  onDelete,
}: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { name } = plan;
  const details = [
    t('plans.pointCount', { count: plan.points.length }),
    isDraft ? t('plans.draft.hint') : formatDate(plan.updatedAt),
  ];
  return (
    <>
      <Row
        title={name}
        badge={
          isDraft && <Badge label={t('plans.draft.badge')} color="warning" />
        }
        subtitle={details.join(isDraft ? '\n' : ' · ')}
        leading={<PlanThumbnail photo={getPlanPhoto(plan)} />}
        onPress={onOpen}
        trailing={
          <MenuButton
            variant="plain"
            accessibilityLabel={t('plans.actionsLabel', { name })}
            title={name}
            actions={[
              {
                label: t('plans.rename'),
                icon: 'pen',
                onPress: () => setOpenDialog('rename'),
              },
              {
                label: t('common.delete'),
                icon: 'trash',
                isDestructive: true,
                onPress: () => setOpenDialog('delete'),
              },
            ]}
          />
        }
      />
      <RenamePlanDialog
        isVisible={openDialog === 'rename'}
        name={name}
        onRename={onRename}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        title={t('plans.deleteConfirmation.title', { name })}
        message={t('plans.deleteConfirmation.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          onDelete();
        }}
      />
    </>
  );
}
