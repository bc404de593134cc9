export function PinnedCalculations(): null {
  return null;
}
