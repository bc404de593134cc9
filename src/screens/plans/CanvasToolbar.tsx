import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import type { PlanPoint } from '../../types/plan';

interface CanvasToolbarProps {
  draft: PlanDraft;
  onToggleZoom(): void;
}

/** The gesture hint, or Undo after a deletion, and zoom for one finger. */
export function CanvasToolbar({
  draft,
  onToggleZoom,
}: CanvasToolbarProps): ReactElement {
  const { t } = useTranslation();
  const deletedPoint = useStore(
    draft.store,
    (state): PlanPoint | undefined => state.deletedPoints[0],
  );
  return (
    <View style={styles.toolbar}>
      <AppText
        variant={deletedPoint ? 'captionStrong' : 'caption'}
        color={deletedPoint ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {deletedPoint
          ? t('plans.point.deleted', { label: deletedPoint.label })
          : t('plans.editor.hint')}
      </AppText>
      {deletedPoint && (
        <PillButton
          label={t('common.undo')}
          icon="rotate-left"
          variant="link"
          size="small"
          onPress={() => draft.undoDeletion()}
        />
      )}
      <IconButton
        icon="magnifying-glass-plus"
        variant="plain"
        accessibilityLabel={t('plans.editor.zoom')}
        onPress={onToggleZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
  },
  text: { flex: 1 },
});
