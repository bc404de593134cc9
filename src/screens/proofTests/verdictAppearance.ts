import type { IconName } from '../../components/Icon';
import { VERDICTS } from '../../core/proofTests/verdict';
import type { ColorRole } from '../../theme/colors';
import type { ProofTest, Verdict } from '../../types/proofTest';

interface VerdictAppearance {
  icon: IconName;
  color: ColorRole;
  tint: ColorRole;
}

export const VERDICT_APPEARANCES: Record<
  Verdict | 'running',
  VerdictAppearance
> = {
  passed: { icon: 'circle-check', color: 'accent', tint: 'accentTint' },
  failed: { icon: 'circle-xmark', color: 'danger', tint: 'dangerTint' },
  inconclusive: {
    icon: 'circle-question',
    color: 'warning',
    tint: 'warningTint',
  },
  running: { icon: 'stopwatch', color: 'text', tint: 'elevated' },
};

export function getTestStatus({ reason }: ProofTest): Verdict | 'running' {
  return reason === null ? 'running' : VERDICTS[reason];
}
