import type { ReactElement } from 'react';
import { formatEndpoint } from '../../../src/core/repeater/endpointInput';
import { FORCE_UNITS } from '../../../src/types/units';
import { encodeAscii } from '../../fakes/encodeFrame';
import type { FakeLineScale } from '../../fakes/FakeLineScale';
import { DEMO_WIFI_ENDPOINT, demoWifiCells } from '../addDemoCells';
import {
  PanelButtons,
  PanelGroup,
  PanelSection,
  PanelSelect,
  PanelSlider,
  PanelToggle,
} from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

const SPIKE_KN = 8;
const FRAME_WITH_BAD_CHECKSUM = 'R099.00N000.00RNF00\r';

export function CellControls({ services }: ControlsProps): ReactElement {
  const { bluetooth } = services;
  const wifi = demoWifiCells.get(services);
  return (
    <PanelSection title="Load cells">
      <PanelToggle
        label="Bluetooth off"
        value={bluetooth.state === 'off'}
        onChange={isOff => bluetooth.setState(isOff ? 'off' : 'on')}
      />
      <PanelToggle
        label="Bluetooth permission denied"
        value={!bluetooth.isPermissionGranted}
        onChange={isDenied => bluetooth.setPermissionGranted(!isDenied)}
      />
      {[...bluetooth.peripherals.values()].map(({ id, cell, isInRange }) => (
        <CellGroup
          key={id}
          title={`LineScale 3 ${id.slice(-5)}`}
          cell={cell}
          isSignalDropped={!isInRange}
          setSignalDropped={isDropped => bluetooth.setInRange(id, !isDropped)}
        />
      ))}
      {wifi && (
        <CellGroup
          title={`WiFi cell at ${formatEndpoint(DEMO_WIFI_ENDPOINT)}`}
          cell={wifi.cell}
          isSignalDropped={!wifi.host.isOnline()}
          setSignalDropped={isDropped => wifi.host.setOnline(!isDropped)}
        />
      )}
    </PanelSection>
  );
}

interface CellGroupProps {
  title: string;
  cell: FakeLineScale;
  isSignalDropped: boolean;
  setSignalDropped(isDropped: boolean): void;
}

function CellGroup({
  title,
  cell,
  isSignalDropped,
  setSignalDropped,
}: CellGroupProps): ReactElement {
  const bindField = <Name extends keyof FakeLineScale>(name: Name) => ({
    value: cell[name],
    onChange: (value: FakeLineScale[Name]) => {
      cell[name] = value;
    },
  });
  return (
    <PanelGroup title={title}>
      <PanelSlider
        label="Force"
        unit="kN"
        min={-5}
        max={30}
        step={0.1}
        {...bindField('forceKn')}
      />
      <PanelSlider
        label="Battery"
        unit="%"
        min={0}
        max={100}
        step={2}
        {...bindField('batteryPct')}
      />
      <PanelSelect
        label="Unit on the cell"
        options={FORCE_UNITS}
        {...bindField('unit')}
      />
      <PanelToggle
        label="Signal drop"
        value={isSignalDropped}
        onChange={setSignalDropped}
      />
      <PanelToggle label="Overload" {...bindField('isOverloaded')} />
      <PanelToggle label="Menu open" {...bindField('isMenuOpen')} />
      <PanelToggle
        label="Zeroed on the cell"
        value={cell.zeroKn !== null}
        onChange={isZeroed => {
          cell.zeroKn = isZeroed ? cell.forceKn : null;
        }}
      />
      <PanelButtons
        actions={{
          'One-frame spike': () => cell.sendForces([cell.forceKn + SPIKE_KN]),
          'Corrupt frame': () =>
            cell.sendBytes(encodeAscii(FRAME_WITH_BAD_CHECKSUM)),
        }}
      />
    </PanelGroup>
  );
}
