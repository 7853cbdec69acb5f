import packageJson from '../../../package.json';
import { APP_VERSION } from './appVersion';

it('shows the version of package.json', () => {
  expect(APP_VERSION).toBe(packageJson.version);
});
