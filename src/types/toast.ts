export interface ToastMessage {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  body?: string;
  /** The toast of an alert replaces that alert's earlier one, and closes when the alert is acknowledged. */
  alertKey?: string;
  action?: { label: string; onPress(): void };
}
