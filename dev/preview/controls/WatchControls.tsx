export function WatchControls(props: object): null {
  void props;
  return null;
}
