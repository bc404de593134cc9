export function SimulationScreen(): null {
  return null;
}
