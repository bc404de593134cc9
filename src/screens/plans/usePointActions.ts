import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { clampToPhoto, type Position } from '../../core/plans/geometry';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import { useRuntime } from '../../hooks/useRuntime';
import { MAX_POINT_COUNT } from '../../types/plan';

export interface PointActions {
  addPoint(position: Position): void;
  selectPoint(id: string): void;
  movePoint(id: string, position: Position): void;
  deletePoint(id: string): void;
}

/** The edits that gestures, buttons and screen reader actions share, with their feedback. */
export function usePointActions(draft: PlanDraft): PointActions {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  return useMemo(
    () => ({
      addPoint(position) {
        if (!draft.addPoint(position)) {
          toasts.emit({
            tone: 'warning',
            title: t('plans.point.tooMany', { max: MAX_POINT_COUNT }),
          });
        }
      },
      selectPoint: id => draft.selectPoint(id),
      movePoint(id, position) {
        const { x, y } = clampToPhoto(position);
        draft.updatePoint(id, { x, y });
        AccessibilityInfo.announceForAccessibility(
          t('plans.point.position', {
            x: Math.round(x * 100),
            y: Math.round(y * 100),
          }),
        );
      },
      deletePoint(id) {
        const point = draft.getPlan().points.find(other => other.id === id);
        if (point) {
          draft.deletePoint(id);
          AccessibilityInfo.announceForAccessibility(
            t('plans.point.deleted', { label: point.label }),
          );
        }
      },
    }),
    [draft, t, toasts],
  );
}
