import {
  useEffect,
  useReducer,
  type ComponentType,
  type ReactElement,
} from 'react';
import { AlarmControls } from '../controls/AlarmControls';
import { BillingControls } from '../controls/BillingControls';
import { CellControls } from '../controls/CellControls';
import { NetworkControls } from '../controls/NetworkControls';
import { PhoneControls } from '../controls/PhoneControls';
import { PhotoControls } from '../controls/PhotoControls';
import { WatchControls } from '../controls/WatchControls';
import type { ControlsProps } from '../PreviewContext';

const REFRESH_INTERVAL_MS = 250;

const SECTIONS: readonly ComponentType<ControlsProps>[] = [
  CellControls,
  PhoneControls,
  AlarmControls,
  BillingControls,
  NetworkControls,
  PhotoControls,
  WatchControls,
];

/** Renders after each input and on an interval, so a section can read a stand-in's fields directly. */
export function ControlPanel(props: ControlsProps): ReactElement {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return (
    <aside
      className="panel"
      aria-label="Preview controls"
      onChange={refresh}
      onClick={refresh}
    >
      <h1>Preview controls</h1>
      <p>
        These stand in for the load cells, the phone and the store. They are not
        part of the app.
      </p>
      <div className="panel-sections">
        {SECTIONS.map((Section, index) => (
          <Section key={index} {...props} />
        ))}
      </div>
    </aside>
  );
}
