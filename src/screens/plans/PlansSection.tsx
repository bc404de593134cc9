import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { usePhotoChooser } from '../../components/photo/usePhotoChooser';
import { PillButton } from '../../components/PillButton';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import { DRAFT_PHOTO_DIRECTORY } from '../../core/plans/planPhotos';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import { PlanRow } from './PlanRow';

/** The section lies inside the Live tab's scroll view, so its list cannot be virtualized. */
const PAGE_SIZE = 20;

export function PlansSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const planManager = useRuntime().plans;
  const { plans, newDraft } = useStore(planManager.store);
  const pro = useEntitlement('pro');
  const [isReplacingDraft, setIsReplacingDraft] = useState(false);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const photoChooser = usePhotoChooser(DRAFT_PHOTO_DIRECTORY, photo => {
    planManager.createDraft(photo);
    navigation.navigate('PlanEditor', {});
  });

  const addButton = (
    <PillButton
      label={t('plans.add')}
      icon="camera"
      isLoading={photoChooser.isBusy}
      onPress={newDraft ? () => setIsReplacingDraft(true) : photoChooser.open}
    />
  );
  return (
    <>
      {plans.length === 0 && !newDraft ? (
        <EmptyView
          icon="map-pin"
          title={t('plans.empty.title')}
          message={t('plans.empty.message')}
        >
          {addButton}
        </EmptyView>
      ) : (
        <>
          {addButton}
          <Card>
            {newDraft && <DraftRow draft={newDraft} />}
            {plans.slice(0, shownCount).map(plan => (
              <PlanRow
                key={plan.id}
                plan={plan}
                onOpen={() =>
                  navigation.navigate('PlanEditor', { planId: plan.id })
                }
                onRename={name => planManager.renamePlan(plan.id, name)}
                onDelete={() => void planManager.deletePlan(plan.id)}
              />
            ))}
          </Card>
          {plans.length > shownCount && (
            <PillButton
              label={t('plans.showOlder')}
              variant="secondary"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
      {!pro.isUnlocked && (
        <Notice
          tone="info"
          icon="lock"
          message={t('plans.savingNeedsPro')}
          action={{ label: t('plans.seePro'), onPress: pro.openUpgrade }}
        />
      )}
      <ConfirmDialog
        isVisible={isReplacingDraft}
        title={t('plans.draft.replaceTitle')}
        message={t('plans.draft.replaceMessage', {
          name: newDraft?.getPlan().name ?? '',
        })}
        confirmLabel={t('plans.draft.replace')}
        isDestructive
        onCancel={() => setIsReplacingDraft(false)}
        onConfirm={() => {
          setIsReplacingDraft(false);
          photoChooser.open();
        }}
      />
      {photoChooser.dialogs}
    </>
  );
}

function DraftRow({ draft }: { draft: PlanDraft }): ReactElement {
  const navigation = useAppNavigation();
  const { plans } = useRuntime();
  return (
    <PlanRow
      plan={useStore(draft.store, state => state.plan)}
      isDraft
      onOpen={() => navigation.navigate('PlanEditor', {})}
      onRename={name => draft.renamePlan(name)}
      onDelete={() => plans.discardNewDraft()}
    />
  );
}
