export function CalculationsSection(): null {
  return null;
}
