export function AlarmControls(props: object): null {
  void props;
  return null;
}
