import { copyFile } from '@dr.pogodin/react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { phoneViewCapturer } from '../../../src/adapters/files/phoneViewCapturer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ copyFile: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const REQUEST = {
  view: {},
  widthPx: 700,
  heightPx: 480,
  destinationPath: '/cache/chart.png',
};

beforeEach(() => {
  jest.resetAllMocks();
  captureRef.mockResolvedValue('/tmp/capture.png');
});

test('gives the size in pixels, which iOS would otherwise read as points', async () => {
  await phoneViewCapturer.capturePng(REQUEST);
  expect(captureRef.mock.lastCall[1]).toMatchObject({
    width: 700,
    height: 480,
    sizeUnit: 'px',
  });
});

test.each(['file:///tmp/a%20b.png', '/tmp/a b.png'])(
  'copies the capture from %s',
  async captureUri => {
    captureRef.mockResolvedValue(captureUri);
    await phoneViewCapturer.capturePng(REQUEST);
    expect(copyFile).toHaveBeenCalledWith('/tmp/a b.png', '/cache/chart.png');
  },
);

test('releases the capture when the copy fails', async () => {
  copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(phoneViewCapturer.capturePng(REQUEST)).rejects.toThrow('ENOSPC');
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});
