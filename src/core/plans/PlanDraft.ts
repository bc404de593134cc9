import type { StoreApi } from 'zustand/vanilla';
import { translate } from '../../i18n';
import type { Clock } from '../../services/Clock';
import {
  createPlanDraftStore,
  type PlanDraftStoreState,
} from '../../store/planDraftStore';
import type { StoredPhoto } from '../../types/photo';
import { MAX_POINT_COUNT, type Plan, type PlanPoint } from '../../types/plan';
import { createId } from '../storage/createId';
import { findUnusedName } from './findUnusedName';
import { clampToPhoto, type Position } from './geometry';
import { getPhotoFields } from './planPhotos';

/** The working copy of a new or saved plan. Editing is free, and stores nothing. */
export class PlanDraft {
  readonly store: StoreApi<PlanDraftStoreState>;

  constructor(
    plan: Plan,
    private readonly clock: Clock,
  ) {
    this.store = createPlanDraftStore(plan);
  }

  getPlan(): Plan {
    return this.store.getState().plan;
  }

  renamePlan(name: string): void {
    this.editPlan({ name });
  }

  /** The points keep their relative positions. */
  replacePhoto(photo: StoredPhoto): void {
    this.editPlan(getPhotoFields(photo));
  }

  /** Adds an unlinked point and selects it. Returns false at MAX_POINT_COUNT. */
  addPoint(position: Position): boolean {
    const { points } = this.getPlan();
    if (points.length >= MAX_POINT_COUNT) {
      return false;
    }
    const point: PlanPoint = {
      id: createId(this.clock.getWallTimeMs()),
      label: findUnusedName(
        points.map(({ label }) => label),
        number => translate('plans.point.defaultName', { number }),
      ),
      ...clampToPhoto(position),
      deviceSlot: null,
    };
    this.editPlan(
      { points: [...points, point] },
      { selectedPointId: point.id },
    );
    return true;
  }

  selectPoint(id: string): void {
    this.store.setState({ selectedPointId: id });
  }

  /** Also selects the point. A position outside the photo moves it to the edge. */
  updatePoint(id: string, fields: Partial<Omit<PlanPoint, 'id'>>): void {
    const points = this.getPlan().points.map(point => {
      const updated = { ...point, ...fields };
      return point.id === id ? { ...updated, ...clampToPhoto(updated) } : point;
    });
    this.editPlan({ points }, { selectedPointId: id });
  }

  deletePoint(id: string): void {
    const { plan, deletedPoints } = this.store.getState();
    const point = plan.points.find(other => other.id === id);
    if (point) {
      this.editPlan(
        { points: plan.points.filter(other => other !== point) },
        { selectedPointId: null, deletedPoints: [point, ...deletedPoints] },
      );
    }
  }

  undoDeletion(): void {
    const { plan, deletedPoints } = this.store.getState();
    const [point, ...earlierPoints] = deletedPoints;
    if (point) {
      this.editPlan(
        { points: [...plan.points, point] },
        { selectedPointId: point.id, deletedPoints: earlierPoints },
      );
    }
  }

  /** `savedPlan` is the stored form of `submittedPlan`. An edit made during the save stays unsaved. */
  markSaved(submittedPlan: Plan, savedPlan: Plan): void {
    const plan = this.getPlan();
    if (plan === submittedPlan) {
      this.store.setState({
        plan: savedPlan,
        isModified: false,
        deletedPoints: [],
      });
    } else if (plan.photoUri === submittedPlan.photoUri) {
      this.store.setState({ plan: { ...plan, photoUri: savedPlan.photoUri } });
    }
  }

  private editPlan(
    fields: Partial<Plan>,
    state: Partial<PlanDraftStoreState> = {},
  ): void {
    this.store.setState({
      plan: { ...this.getPlan(), ...fields },
      isModified: true,
      deletedPoints: [],
      ...state,
    });
  }
}
