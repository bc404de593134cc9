import { useSyncExternalStore, type ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import { ControlPanel } from './panel/ControlPanel';
import type { ControlsProps, PreviewContext } from './PreviewContext';

const frameStyle = document.getElementById('frame-style') as HTMLStyleElement;
const desktopWindow = matchMedia(frameStyle.media);

const FRAME_INSETS = { top: 36, bottom: 16, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function subscribeToWindowSize(onChange: () => void): () => void {
  desktopWindow.addEventListener('change', onChange);
  return () => desktopWindow.removeEventListener('change', onChange);
}

/** The app in a phone frame beside the control panel, or alone in a smaller window. */
export function Preview({
  runtime,
  services,
  navigationRef,
}: PreviewContext): ReactElement {
  const isFramed = useSyncExternalStore(
    subscribeToWindowSize,
    () => desktopWindow.matches,
  );
  return (
    <div className="preview">
      <main className="device">
        <SafeAreaInsetsContext value={isFramed ? FRAME_INSETS : NO_INSETS}>
          <App runtime={runtime} navigationRef={navigationRef} />
        </SafeAreaInsetsContext>
        <BackgroundCover services={services} />
      </main>
      {isFramed && <ControlPanel runtime={runtime} services={services} />}
    </div>
  );
}

function BackgroundCover({
  services: { appLifecycle },
}: Pick<ControlsProps, 'services'>): ReactElement | null {
  const isForeground = useSyncExternalStore(
    onChange => appLifecycle.onChange(onChange),
    () => appLifecycle.isForeground(),
  );
  return isForeground ? null : (
    <button
      className="background-cover"
      onClick={() => appLifecycle.setForeground(true)}
    >
      Tautline is in the background.
      <br />
      Click to return.
    </button>
  );
}
