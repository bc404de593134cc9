export function ProofTestSetupScreen(): null {
  return null;
}
