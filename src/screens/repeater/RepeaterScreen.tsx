export function RepeaterScreen(): null {
  return null;
}
