import appJson from '../../app.json';
import packageJson from '../../package.json';

test('has the same version in package.json and app.json', () => {
  expect(packageJson.version).toBe(appJson.version);
});
