import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Runtime } from '../../src/runtime/createRuntime';
import type { StackParamList } from '../../src/types/navigation';
import type { FakeServices } from '../fakes/createFakeServices';

/** The props of each section of the control panel. */
export interface ControlsProps {
  runtime: Runtime;
  services: FakeServices;
}

export interface PreviewContext extends ControlsProps {
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>;
}

declare global {
  interface Window {
    /** For browser tests and the developer console. */
    tautline: PreviewContext;
  }
}
