export function PlansSection(): null {
  return null;
}
