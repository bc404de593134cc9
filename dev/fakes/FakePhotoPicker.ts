import type { PhotoPicker } from '../../src/services/PhotoPicker';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakePhotoPicker implements PhotoPicker {
  constructor(readonly fileSystem: FakeFileSystem) {}
  async pickPhoto(): Promise<{ status: 'canceled' }> {
    return { status: 'canceled' };
  }
}
