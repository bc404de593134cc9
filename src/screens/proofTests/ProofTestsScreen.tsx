export function ProofTestsScreen(): null {
  return null;
}
