import { useState, type ReactElement } from 'react';
import type { TcpServer } from '../../../src/services/TcpNetwork';
import { DEFAULT_REPEATER_PORT } from '../../../src/types/repeater';
import { PanelNote, PanelSection, PanelToggle } from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

export function NetworkControls({
  services: { tcp, networkInfo },
}: ControlsProps): ReactElement {
  const [otherApp, setOtherApp] = useState<TcpServer | null>(null);

  const setWifiOn = (isOn: boolean): void => {
    tcp.setOnline(isOn);
    networkInfo.setIpAddress(isOn ? tcp.address : null);
  };
  const setPortInUse = async (isInUse: boolean): Promise<void> => {
    otherApp?.close();
    const result = isInUse
      ? await tcp.listen(DEFAULT_REPEATER_PORT, socket => socket.destroy())
      : null;
    setOtherApp(result?.status === 'listening' ? result.server : null);
  };

  return (
    <PanelSection title="Network">
      <PanelToggle
        label="WiFi on"
        value={tcp.isOnline()}
        onChange={setWifiOn}
      />
      <PanelToggle
        label={`Another app uses port ${DEFAULT_REPEATER_PORT}`}
        value={otherApp !== null}
        onChange={setPortInUse}
      />
      <PanelNote>
        This phone is {tcp.address}, an address that only other preview tabs can
        reach. To watch <code>npm run dev:sender</code>, connect the receiver to
        127.0.0.1.
      </PanelNote>
    </PanelSection>
  );
}
