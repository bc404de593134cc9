import type { ReactElement } from 'react';
import { PHONE_NUMBER, resetPreviewData } from '../createPreviewServices';
import {
  PanelButtons,
  PanelNote,
  PanelSection,
  PanelToggle,
} from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

const LOW_FREE_BYTE_COUNT = 30_000_000;
const NORMAL_FREE_BYTE_COUNT = 20_000_000_000;

export function PhoneControls({
  services: { appLifecycle, fileSystem, screenWakeLock },
}: ControlsProps): ReactElement {
  return (
    <PanelSection title={`Phone ${PHONE_NUMBER}`}>
      <PanelToggle
        label="App in the background"
        value={!appLifecycle.isForeground()}
        onChange={isBackground => appLifecycle.setForeground(!isBackground)}
      />
      <PanelToggle
        label="Low storage (30 MB free)"
        value={fileSystem.freeByteCount <= LOW_FREE_BYTE_COUNT}
        onChange={isLow => {
          fileSystem.freeByteCount = isLow
            ? LOW_FREE_BYTE_COUNT
            : NORMAL_FREE_BYTE_COUNT;
        }}
      />
      <PanelNote>
        {screenWakeLock.isKeptAwake
          ? 'The display is kept awake.'
          : 'The display may sleep.'}
      </PanelNote>
      <PanelButtons
        actions={{
          'Restart app': () => location.reload(),
          'Reset data': () =>
            confirm('Delete all logs, devices and settings of this preview?') &&
            resetPreviewData(),
          'Open another phone': () =>
            window.open(`/?phone=${PHONE_NUMBER + 1}`, '_blank', 'noopener'),
        }}
      />
    </PanelSection>
  );
}
