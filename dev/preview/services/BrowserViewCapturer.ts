import { toPng } from 'html-to-image';
import type { BinaryString } from '../../../src/services/FileSystem';
import type { CaptureRequest } from '../../../src/services/ViewCapturer';
import { FakeViewCapturer } from '../../fakes/FakeViewCapturer';

/** Draws the view's DOM element into a real PNG. */
export class BrowserViewCapturer extends FakeViewCapturer {
  protected override readonly renderPng = async ({
    view,
    widthPx,
    heightPx,
  }: CaptureRequest): Promise<BinaryString> => {
    const dataUri = await toPng(view as HTMLElement, {
      canvasWidth: widthPx,
      canvasHeight: heightPx,
      pixelRatio: 1,
    });
    return atob(dataUri.slice(dataUri.indexOf(',') + 1));
  };
}
