import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { it } from 'node:test';
import { formatServerUrl, readServerConfig } from '../src/config.ts';

const REQUIRED_VARIABLES = { RECOGNITION_MODEL_DIRECTORY: 'models' };

it('listens on loopback and trusts no proxy or origin by default', () => {
  const config = readServerConfig({ ...REQUIRED_VARIABLES, HOST: '', PORT: '' });

  assert.equal(formatServerUrl(config), 'http://127.0.0.1:8787');
  assert.deepEqual([config.trustedProxies, config.corsOrigins], [[], []]);
});

it('resolves a relative RECOGNITION_MODEL_DIRECTORY from the directory where npm was run', () => {
  const config = readServerConfig({ ...REQUIRED_VARIABLES, INIT_CWD: '/srv/app' });

  assert.equal(config.modelDirectory, resolve('/srv/app/models'));
});

it('splits a list at commas, with or without spaces', () => {
  const config = readServerConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: 'loopback, 192.0.2.0/24,' });

  assert.deepEqual(config.trustedProxies, ['loopback', '192.0.2.0/24']);
});

it('names a missing variable', () => {
  assert.throws(() => readServerConfig({}), /RECOGNITION_MODEL_DIRECTORY/);
});

for (const name of ['RATE_LIMIT_PER_MINUTE', 'TRUSTED_PROXIES']) {
  it(`names an invalid ${name}`, () => {
    assert.throws(() => readServerConfig({ ...REQUIRED_VARIABLES, [name]: 'ten' }), new RegExp(name));
  });
}
