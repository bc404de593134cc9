export function CellDetailsScreen(): null {
  return null;
}
