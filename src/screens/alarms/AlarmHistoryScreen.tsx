export function AlarmHistoryScreen(): null {
  return null;
}
