import type { ReactElement } from 'react';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRepeaterState } from '../../hooks/useRepeater';
import { ReceiverView } from './ReceiverView';
import { SenderView } from './SenderView';
import { SetupView } from './SetupView';

/** Leaving the screen does not stop the repeater. */
export function RepeaterScreen(): ReactElement {
  const { mode, preferences } = useRepeaterState();
  const { receiverEndpoint, isKeepAwakeOn } = preferences;
  useKeepAwake(mode !== 'off' && isKeepAwakeOn);
  if (mode === 'sender') {
    return <SenderView />;
  }
  if (mode === 'receiver' && receiverEndpoint) {
    return <ReceiverView endpoint={receiverEndpoint} />;
  }
  return <SetupView />;
}
