import {
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { WearApp } from '../../../src/wear/WearApp';
import { createFakeWatch } from '../../fakes/createFakeWatch';
import {
  PanelNote,
  PanelSection,
  PanelSelect,
  PanelToggle,
} from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

const DISPLAY_STYLE: CSSProperties = {
  display: 'flex',
  width: 192,
  height: 192,
  margin: '8px auto',
  overflow: 'hidden',
  boxSizing: 'content-box',
  border: '6px solid #2c2c2e',
};

export function WatchControls({ services }: ControlsProps): ReactElement {
  const { watchChannel } = services;
  const [watch] = useState(() => createFakeWatch(services));
  const [shape, setShape] = useState<'round' | 'square'>('round');

  useEffect(() => {
    watch.appLifecycle.setForeground(true);
    return () => watch.appLifecycle.setForeground(false);
  }, [watch]);

  return (
    <PanelSection title="Wear OS watch">
      <div
        data-testid="watch"
        style={{
          ...DISPLAY_STYLE,
          borderRadius: shape === 'round' ? '50%' : 20,
        }}
      >
        <WearApp client={watch.client} />
      </div>
      <PanelSelect
        label="Shape"
        options={['round', 'square'] as const}
        value={shape}
        onChange={value => setShape(value)}
      />
      <PanelSelect
        label="Pairing"
        options={['installed', 'appNotInstalled', 'notPaired'] as const}
        value={watchChannel.availability}
        onChange={availability => (watchChannel.availability = availability)}
      />
      <PanelToggle
        label="Watch in range"
        value={watchChannel.isInRange}
        onChange={isInRange => (watchChannel.isInRange = isInRange)}
      />
      <PanelNote>
        Watch vibrations: {watch.vibrator.vibrations.length}
      </PanelNote>
    </PanelSection>
  );
}
