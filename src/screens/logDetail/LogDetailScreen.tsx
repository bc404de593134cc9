export function LogDetailScreen(): null {
  return null;
}
