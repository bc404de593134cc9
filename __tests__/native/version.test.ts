import appJson from '../../app.json';
import packageJson from '../../package.json';

it('has the same version in package.json and app.json', () => {
  expect(packageJson.version).toBe(appJson.version);
});
