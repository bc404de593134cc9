import { useDevices } from '../../hooks/useDevices';

/** Returns the candidates that the user can connect. */
export function useUnconnected<Candidate extends { id: string }>(
  candidates: readonly Candidate[],
): Candidate[] {
  const connectedIds = useDevices()
    .filter(({ state }) => state !== 'disconnected')
    .map(({ id }) => id);
  return candidates.filter(({ id }) => !connectedIds.includes(id));
}
