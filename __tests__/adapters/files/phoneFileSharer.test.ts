import Share from 'react-native-share';
import { phoneFileSharer } from '../../../src/adapters/files/phoneFileSharer';

// The user cancels, which the library reports as a rejection by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

test('resolves when the user cancels', async () => {
  await expect(
    phoneFileSharer.shareFile('/cache/a.csv', 'text/csv'),
  ).resolves.toBeUndefined();
});

test('keeps URL syntax in a file name as part of the path', async () => {
  const path = '/cache/Lift #2? 100% Süd.csv';
  await phoneFileSharer.shareFile(path, 'text/csv');
  const { pathname } = new URL(Share.open.mock.lastCall[0].url);
  expect(decodeURIComponent(pathname)).toBe(path);
});
