export function CellControls(props: object): null {
  void props;
  return null;
}
