import type { ReactElement } from 'react';
import type { FakePhoto } from '../../fakes/FakePhotoPicker';
import { PanelNote, PanelSection, PanelSelect } from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

const OUTCOMES = [
  'picked',
  'canceled',
  'denied',
  'cameraUnavailable',
  'unreadable',
] as const;

const SAMPLES: Record<string, FakePhoto> = {
  portrait: { width: 1200, height: 1600, orientation: 1 },
  landscape: { width: 1600, height: 1000, orientation: 1 },
  'EXIF-rotated': { width: 1600, height: 1200, orientation: 6 },
};

export function PhotoControls({
  services: { photoPicker },
}: ControlsProps): ReactElement {
  const sampleNames = Object.keys(SAMPLES);
  return (
    <PanelSection title="Photos">
      <PanelSelect
        label="Next photo"
        options={OUTCOMES}
        value={photoPicker.outcome}
        onChange={outcome => (photoPicker.outcome = outcome)}
      />
      <PanelSelect
        label="Sample picture"
        options={sampleNames}
        value={
          sampleNames.find(name => SAMPLES[name] === photoPicker.photo) ??
          'portrait'
        }
        onChange={name => (photoPicker.photo = SAMPLES[name])}
      />
      <PanelNote>
        The camera gives the sample picture. The library opens a file chooser.
      </PanelNote>
    </PanelSection>
  );
}
