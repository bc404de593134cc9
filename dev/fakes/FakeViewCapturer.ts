import type { BinaryString } from '../../src/services/FileSystem';
import type {
  CaptureRequest,
  ViewCapturer,
} from '../../src/services/ViewCapturer';
import type { FakeFileSystem } from './FakeFileSystem';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

/** Records each request and writes a file that holds only the PNG signature. */
export class FakeViewCapturer implements ViewCapturer {
  readonly requests: CaptureRequest[] = [];
  shouldFail = false;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async capturePng(request: CaptureRequest): Promise<void> {
    if (this.shouldFail) {
      throw new Error('The view could not be captured');
    }
    if (this.fileSystem.files.has(request.destinationPath)) {
      throw new Error(`EEXIST: ${request.destinationPath} exists`);
    }
    this.requests.push(request);
    const bytes = await this.renderPng(request);
    this.fileSystem.setContent(request.destinationPath, bytes);
  }

  protected readonly renderPng: (
    request: CaptureRequest,
  ) => Promise<BinaryString> = async () => PNG_SIGNATURE;
}
