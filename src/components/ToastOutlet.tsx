import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useRuntime } from '../hooks/useRuntime';
import type { ToastMessage } from '../types/toast';
import { ToastCard, type ToastCardProps } from './ToastCard';

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) =>
    isVisible && <ToastCard {...props} />,
};

/** Shows `runtime.toasts` one at a time. */
export function ToastOutlet(): ReactElement {
  const { alerts, toasts, scheduler } = useRuntime();
  const insets = useSafeAreaInsets();
  const [queue, setQueue] = useState<readonly ToastMessage[]>([]);
  const message: ToastMessage | undefined = queue[0];

  useEffect(
    () =>
      toasts.subscribe(added =>
        setQueue(queued => enqueueToast(queued, added)),
      ),
    [toasts],
  );

  useEffect(
    () =>
      alerts.acknowledgements.subscribe(({ key }) =>
        setQueue(queued => queued.filter(({ alertKey }) => alertKey !== key)),
      ),
    [alerts],
  );

  useEffect(() => {
    if (!message) {
      Toast.hide();
      return;
    }
    const dismiss = (): void =>
      setQueue(queued => queued.filter(other => other !== message));
    Toast.show({
      type: 'message',
      autoHide: false,
      topOffset: insets.top + 4,
      onHide: dismiss,
      props: { message, onDismiss: () => Toast.hide() },
    });
    AccessibilityInfo.announceForAccessibility(
      [message.title, message.body].filter(Boolean).join('. '),
    );
    return scheduler.runAfter(
      message.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
      () => Toast.hide(),
    );
  }, [message, scheduler, insets.top]);

  return <Toast config={TOAST_CONFIG} />;
}

/**
 * A repeated toast replaces its earlier copy. A danger toast goes ahead of the
 * others and drops success toasts, which would read as an all-clear after it.
 */
function enqueueToast(
  queue: readonly ToastMessage[],
  added: ToastMessage,
): ToastMessage[] {
  const others = queue.filter(
    queued =>
      getIdentity(queued) !== getIdentity(added) &&
      !(added.tone === 'danger' && queued.tone === 'success'),
  );
  const messages = [...others, added];
  return [
    ...messages.filter(({ tone }) => tone === 'danger'),
    ...messages.filter(({ tone }) => tone !== 'danger'),
  ];
}

function getIdentity({ alertKey, title, body }: ToastMessage): string {
  return alertKey ?? JSON.stringify([title, body]);
}
