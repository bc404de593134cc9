import { parseArgs } from 'node:util';
import { createForceSchema } from '../../src/core/forms/fieldSchemas';
import {
  DEFAULT_SETTINGS,
  SAMPLE_RATES_HZ,
  type SampleRateHz,
} from '../../src/types/settings';
import type { ReplayOptions } from './replayCapture';

const USAGE =
  'usage: npm run -s replay-capture -- CAPTURE [--log-rate-hz HZ] [--alarm-above-kn KN]';

export function parseReplayArguments(
  args: string[],
): ReplayOptions & { capturePath: string } {
  const { values, positionals } = parseArgs({
    // parseArgs reads a leading hyphen as an option, so a negative number gets a minus sign.
    args: args.map(arg => arg.replace(/^-(?=[\d.])/, '−')),
    allowPositionals: true,
    options: {
      'log-rate-hz': {
        type: 'string',
        default: String(DEFAULT_SETTINGS.sampleRateHz),
      },
      'alarm-above-kn': { type: 'string' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(
      `expected one capture file, got ${positionals.length}\n${USAGE}`,
    );
  }
  const thresholdText = values['alarm-above-kn'];
  return {
    capturePath: positionals[0],
    logRateHz: parseLogRate(values['log-rate-hz']),
    alarmAboveKn:
      thresholdText === undefined ? undefined : parseThreshold(thresholdText),
  };
}

function parseLogRate(text: string): SampleRateHz {
  const rateHz = SAMPLE_RATES_HZ.find(rate => rate === Number(text));
  if (rateHz === undefined) {
    throw new Error(
      `--log-rate-hz is "${text}", but must be one of ${SAMPLE_RATES_HZ.join(', ')}`,
    );
  }
  return rateHz;
}

function parseThreshold(text: string): number {
  const result = createForceSchema({ unit: 'kN' }).safeParse(text);
  if (!result.success) {
    throw new Error(
      `--alarm-above-kn is "${text}". ${result.error.issues[0].message}`,
    );
  }
  return result.data;
}
