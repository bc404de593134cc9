export function BillingControls(props: object): null {
  void props;
  return null;
}
