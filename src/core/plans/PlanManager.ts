import { translate } from '../../i18n';
import type { Clock } from '../../services/Clock';
import type { FileSystem } from '../../services/FileSystem';
import { createPlanStore } from '../../store/planStore';
import type { StoredPhoto } from '../../types/photo';
import { PLAN_RECORD, type Plan } from '../../types/plan';
import type { EntitlementManager } from '../billing/EntitlementManager';
import { copyPhoto, deletePhoto } from '../photos/photoFiles';
import { createId } from '../storage/createId';
import type { RecordStorage } from '../storage/RecordStorage';
import { findUnusedName } from './findUnusedName';
import { PlanDraft } from './PlanDraft';
import {
  DRAFT_PHOTO_DIRECTORY,
  getPhotoFields,
  getPlanPhoto,
  hasDraftPhoto,
  SAVED_PHOTO_DIRECTORY,
} from './planPhotos';

interface PlanDependencies {
  clock: Clock;
  fileSystem: FileSystem;
  records: RecordStorage;
  entitlements: EntitlementManager;
}

type SaveResult = 'saved' | 'locked' | 'failed';

/** The saved plans, the new plan's draft, and their photo files. */
export class PlanManager {
  readonly store = createPlanStore<PlanDraft>();
  private readonly pendingSaves = new Map<PlanDraft, Promise<SaveResult>>();

  constructor(private readonly dependencies: PlanDependencies) {
    this.publishPlans(dependencies.records.readAll(PLAN_RECORD));
  }

  /** For the launch only, when no draft exists. A failure is retried at the next launch. */
  async deleteAbandonedPhotos(): Promise<void> {
    const { fileSystem } = this.dependencies;
    await fileSystem
      .deletePath(`${fileSystem.dataDirectory}/${DRAFT_PHOTO_DIRECTORY}`)
      .catch(() => {});
  }

  /** Replaces the previous new draft. `photo` must be in DRAFT_PHOTO_DIRECTORY. */
  createDraft(photo: StoredPhoto): PlanDraft {
    const { clock } = this.dependencies;
    const createdAt = new Date(clock.getWallTimeMs()).toISOString();
    const name = findUnusedName(
      this.store.getState().plans.map(plan => plan.name),
      number => translate('plans.defaultName', { number }),
    );
    const newDraft = new PlanDraft(
      {
        id: createId(clock.getWallTimeMs()),
        name,
        ...getPhotoFields(photo),
        createdAt,
        updatedAt: createdAt,
        points: [],
      },
      clock,
    );
    this.discardNewDraft();
    this.store.setState({ newDraft });
    return newDraft;
  }

  discardNewDraft(): void {
    const { newDraft } = this.store.getState();
    if (newDraft) {
      this.store.setState({ newDraft: null });
      void this.deletePlanPhoto(newDraft.getPlan());
    }
  }

  /** Returns a working copy of a saved plan, or null for an unknown `id`. */
  openPlan(id: string): PlanDraft | null {
    const plan = this.findPlan(id);
    return plan ? new PlanDraft(plan, this.dependencies.clock) : null;
  }

  /** The draft is intact after any result. A call during a save of the same draft joins that save. */
  savePlan(draft: PlanDraft): Promise<SaveResult> {
    const save =
      this.pendingSaves.get(draft) ??
      this.writeDraft(draft).finally(() => this.pendingSaves.delete(draft));
    this.pendingSaves.set(draft, save);
    return save;
  }

  /** Returns false when the name was not saved. */
  renamePlan(id: string, name: string): boolean {
    const plan = this.findPlan(id);
    return plan !== undefined && this.writePlan({ ...plan, name }) !== null;
  }

  /** The photo goes last, so that no record is left without it. */
  async deletePlan(id: string): Promise<void> {
    const plan = this.findPlan(id);
    if (plan && this.dependencies.records.remove(PLAN_RECORD, id)) {
      this.publishPlans(this.listOtherPlans(id));
      await this.deletePlanPhoto(plan);
    }
  }

  private async writeDraft(draft: PlanDraft): Promise<SaveResult> {
    const { entitlements, fileSystem } = this.dependencies;
    if (!entitlements.hasEntitlement('pro')) {
      return 'locked';
    }
    const plan = draft.getPlan();
    const previousPlan = this.findPlan(plan.id);
    const isPhotoNew = hasDraftPhoto(plan);
    const photo = isPhotoNew
      ? await copyPhoto(fileSystem, getPlanPhoto(plan), SAVED_PHOTO_DIRECTORY)
      : getPlanPhoto(plan);
    if (!photo) {
      return 'failed';
    }
    const savedPlan = this.writePlan({ ...plan, ...getPhotoFields(photo) });
    if (!savedPlan) {
      if (isPhotoNew) {
        await deletePhoto(fileSystem, photo);
      }
      return 'failed';
    }
    if (this.store.getState().newDraft === draft) {
      this.store.setState({ newDraft: null });
    }
    draft.markSaved(plan, savedPlan);
    for (const oldPlan of [plan, previousPlan]) {
      if (oldPlan && oldPlan.photoUri !== savedPlan.photoUri) {
        await this.deletePlanPhoto(oldPlan);
      }
    }
    return 'saved';
  }

  /** Returns the plan as stored, or null when the write fails. */
  private writePlan(plan: Plan): Plan | null {
    const { clock, records } = this.dependencies;
    const updatedAt = new Date(clock.getWallTimeMs()).toISOString();
    const savedPlan = { ...plan, updatedAt };
    if (!records.write(PLAN_RECORD, savedPlan, plan.id)) {
      return null;
    }
    this.publishPlans([savedPlan, ...this.listOtherPlans(plan.id)]);
    return savedPlan;
  }

  private deletePlanPhoto(plan: Plan): Promise<void> {
    return deletePhoto(this.dependencies.fileSystem, getPlanPhoto(plan));
  }

  private findPlan(id: string): Plan | undefined {
    return this.store.getState().plans.find(plan => plan.id === id);
  }

  private listOtherPlans(id: string): Plan[] {
    return this.store.getState().plans.filter(plan => plan.id !== id);
  }

  private publishPlans(plans: Plan[]): void {
    this.store.setState({
      plans: plans.sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    });
  }
}
