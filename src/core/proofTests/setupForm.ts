import { z, type ZodType } from 'zod';
import { translate } from '../../i18n';
import type { Device } from '../../types/device';
import type { ProofCriteria, ProofSetup } from '../../types/proofTest';
import type { ForceUnit } from '../../types/units';
import {
  allowBlank,
  createForceSchema,
  createLineSchema,
  createNumberSchema,
  formatForceInput,
} from '../forms/fieldSchemas';
import { formatForceWithUnit } from '../units/force';
import { formatNumberInput } from '../units/parseNumber';
import { FORCE_TOLERANCE_KN } from './criteria';

/** Leaves room for the prefix of the log's name. */
const MAX_ITEM_LENGTH = 60;
const MAX_DETAIL_LENGTH = 120;
const MIN_LOAD_KN = 0.01;
const MAX_DROP_PCT = 50;
/** Eight hours. At 640 Hz, a log reaches its size limit after about nine. */
const MAX_HOLD_MINUTES = 480;
const MAX_HOLD_SECONDS = 3600;

export type SetupFormValues = Record<
  | Exclude<keyof ProofSetup, 'criteria' | 'deviceId'>
  | 'target'
  | 'holdMinutes'
  | 'holdSeconds'
  | 'allowedDrop'
  | 'maximum',
  string
>;

interface SetupFormOptions {
  unit: ForceUnit;
  /** The values with which the form opened. A force that was not edited keeps its exact value. */
  initial: ProofSetup | null;
  device: Pick<Device, 'id' | 'tareOffset'>;
}

export function createLoadSchema(
  unit: ForceUnit,
  initialKn?: number | null,
): ZodType<number, string> {
  return createForceSchema({
    unit,
    minKn: MIN_LOAD_KN,
    initialKn: initialKn ?? undefined,
  });
}

export function createSetupFormSchema({
  unit,
  initial,
  device,
}: SetupFormOptions): ZodType<ProofSetup, SetupFormValues> {
  return z
    .object({
      item: createLineSchema(MAX_ITEM_LENGTH).refine(
        item => item !== '',
        translate('proofTests.setup.itemRequired'),
      ),
      target: createLoadSchema(unit, initial?.criteria.targetKn),
      holdMinutes: allowBlank(
        createNumberSchema({ min: 0, max: MAX_HOLD_MINUTES }),
      ),
      holdSeconds: allowBlank(
        createNumberSchema({ min: 0, max: MAX_HOLD_SECONDS, isInteger: true }),
      ),
      allowedDrop: createNumberSchema({ min: 0, max: MAX_DROP_PCT, unit: '%' }),
      maximum: allowBlank(createLoadSchema(unit, initial?.criteria.maximumKn)),
      client: createLineSchema(MAX_DETAIL_LENGTH),
      site: createLineSchema(MAX_DETAIL_LENGTH),
      tester: createLineSchema(MAX_DETAIL_LENGTH),
    })
    .transform((fields, context) => {
      const { target, holdMinutes, holdSeconds, allowedDrop, maximum, ...job } =
        fields;
      const holdMs =
        Math.round((holdMinutes ?? 0) * 60 + (holdSeconds ?? 0)) * 1000;
      const grossTargetKn = target + device.tareOffset;
      const addError = (field: keyof SetupFormValues, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (holdMs === 0) {
        addError('holdMinutes', translate('proofTests.setup.holdRequired'));
      }
      if (maximum !== null && maximum <= grossTargetKn + FORCE_TOLERANCE_KN) {
        addError(
          'maximum',
          translate('proofTests.setup.maximumTooLow', {
            force: formatForceWithUnit(grossTargetKn, unit),
          }),
        );
      }
      const criteria: ProofCriteria = {
        targetKn: target,
        holdMs,
        allowedDropPct: allowedDrop,
        maximumKn: maximum,
      };
      return { ...job, deviceId: device.id, criteria };
    });
}

/** Without a `setup`, the criteria are blank: the app suggests none. */
export function getSetupFormValues(
  setup: ProofSetup | null,
  unit: ForceUnit,
): SetupFormValues {
  const {
    criteria,
    item = '',
    client = '',
    site = '',
    tester = '',
  } = setup ?? {};
  const holdSeconds = (criteria?.holdMs ?? 0) / 1000;
  const formatLoad = (forceKn?: number | null): string =>
    forceKn ? formatForceInput(forceKn, unit) : '';
  return {
    item,
    client,
    site,
    tester,
    target: formatLoad(criteria?.targetKn),
    holdMinutes: criteria ? String(Math.floor(holdSeconds / 60)) : '',
    holdSeconds: criteria ? String(holdSeconds % 60) : '',
    allowedDrop: criteria ? formatNumberInput(criteria.allowedDropPct) : '',
    maximum: formatLoad(criteria?.maximumKn),
  };
}
