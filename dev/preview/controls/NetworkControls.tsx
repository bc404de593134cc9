export function NetworkControls(props: object): null {
  void props;
  return null;
}
