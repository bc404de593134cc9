export function ProofTestScreen(): null {
  return null;
}
