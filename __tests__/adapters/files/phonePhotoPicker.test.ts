import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { phonePhotoPicker } from '../../../src/adapters/files/phonePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('returns the decoded path and the size of a photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/Site%20A.jpg', width: 2560, height: 1920 }],
  });
  expect(await phonePhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    photo: { path: '/tmp/Site A.jpg', width: 2560, height: 1920 },
  });
});

test.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'unreadable'],
  [{ assets: [] }, 'unreadable'],
  [
    { assets: [{ uri: 'file:///tmp/a.jpg', width: -1, height: -1 }] },
    'unreadable',
  ],
])('reports %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await phonePhotoPicker.pickPhoto('camera')).toEqual({ status });
});

test('reports a rejection as unreadable', async () => {
  launchCamera.mockRejectedValue(new Error('No activity'));
  expect(await phonePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'unreadable',
  });
});
