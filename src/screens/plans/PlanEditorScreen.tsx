import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { usePhotoChooser } from '../../components/photo/usePhotoChooser';
import { Screen } from '../../components/Screen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import { DRAFT_PHOTO_DIRECTORY } from '../../core/plans/planPhotos';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsCrampedByBanner } from '../../hooks/useIsCrampedByBanner';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../types/navigation';
import { EditorMenu } from './EditorMenu';
import { PlanCanvas } from './PlanCanvas';
import { PointPanel } from './PointPanel';

export function PlanEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'PlanEditor'>): ReactElement {
  const { t } = useTranslation();
  const { plans } = useRuntime();
  const [draft] = useState(() =>
    params.planId === undefined
      ? plans.store.getState().newDraft
      : plans.openPlan(params.planId),
  );
  return draft ? (
    <PlanEditor draft={draft} />
  ) : (
    <Screen title={t('plans.title')}>
      <EmptyView
        icon="map-pin"
        title={t('plans.editor.notFound')}
        action={{
          label: t('plans.editor.showPlans'),
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
}

function PlanEditor({ draft }: { draft: PlanDraft }): ReactElement {
  const { t } = useTranslation();
  const { plans, toasts } = useRuntime();
  const pro = useEntitlement('pro');
  const name = useStore(draft.store, state => state.plan.name);
  const photoUri = useStore(draft.store, state => state.plan.photoUri);
  const isModified = useStore(draft.store, state => state.isModified);
  const isNew = useStore(plans.store, state => state.newDraft === draft);
  const [missingPhotoUri, setMissingPhotoUri] = useState<string | null>(null);
  // A new plan stays in the list as a draft, so leaving it loses nothing.
  const guard = useUnsavedChangesGuard(isModified && !isNew);
  const photoChooser = usePhotoChooser(DRAFT_PHOTO_DIRECTORY, photo =>
    draft.replacePhoto(photo),
  );
  const isCramped = useIsCrampedByBanner();
  useKeepAwake();

  const savePlan = async (): Promise<void> => {
    const result = await plans.savePlan(draft);
    if (result === 'saved') {
      toasts.emit({ tone: 'success', title: t('plans.editor.saved') });
    } else if (result === 'failed') {
      toasts.emit({
        tone: 'warning',
        title: t('plans.editor.saveFailed'),
        body: t('plans.editor.saveFailedHint'),
      });
    }
  };

  const hasUnsavedChanges = isNew || isModified;
  return (
    <Screen
      title={name}
      isScrollable={false}
      actions={
        <>
          <EditorMenu draft={draft} onReplacePhoto={photoChooser.open} />
          <IconButton
            icon="floppy-disk"
            variant={hasUnsavedChanges ? 'primary' : 'round'}
            isDisabled={!hasUnsavedChanges}
            accessibilityLabel={t('plans.editor.save')}
            onPress={() => pro.runIfUnlocked(() => void savePlan())}
          />
        </>
      }
    >
      {missingPhotoUri === photoUri && (
        <Notice
          message={t('plans.editor.missingPhoto')}
          action={{
            label: t('plans.editor.replacePhoto'),
            onPress: photoChooser.open,
          }}
        />
      )}
      <PlanCanvas
        draft={draft}
        onPhotoError={() => setMissingPhotoUri(photoUri)}
      />
      {/* Hidden, not unmounted, so that an open rename dialog keeps its text. */}
      <View style={isCramped && styles.hidden}>
        <PointPanel draft={draft} />
      </View>
      {/* The canvas's toolbar extends into the gap under it. */}
      {isCramped && <View />}
      {photoChooser.dialogs}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
