import { FakePhotoPicker } from '../../fakes/FakePhotoPicker';

export class BrowserPhotoPicker extends FakePhotoPicker {}
