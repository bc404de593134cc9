export interface ToastMessage {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
}
