export function AlarmRuleScreen(): null {
  return null;
}
