import { createRepeaterStore } from '../../store/repeaterStore';

export class Repeater {
  readonly store = createRepeaterStore();
}
