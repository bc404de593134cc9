export function PhotoControls(props: object): null {
  void props;
  return null;
}
