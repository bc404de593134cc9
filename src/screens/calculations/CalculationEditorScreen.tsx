export function CalculationEditorScreen(): null {
  return null;
}
