import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { it, type TestContext } from 'node:test';
import { createApp, IDENTIFICATIONS_PATH, MAX_BODY_BYTES, type AppConfig } from '../src/http/app.ts';
import { startHttpServer } from '../src/http/httpServer.ts';
import { getClientKey } from '../src/http/rateLimit.ts';
import type { RecognitionReply, RecognizePhoto } from '../src/recognition/recognizer.ts';
import { createJpeg } from './images.ts';

const ROSE_REPLY: RecognitionReply = { rank: 'genus', scientificName: 'Rosa', commonName: 'Rose' };
const DEFAULT_CONFIG: AppConfig = {
  rateLimitPerMinute: 1_000,
  maxPendingRequestCount: 4,
  trustedProxies: [],
  corsOrigins: [],
};
const jpeg = await createJpeg();

async function startTestServer(
  test: TestContext,
  config: Partial<AppConfig> = {},
  recognizePhoto: RecognizePhoto = async () => ROSE_REPLY,
) {
  const app = createApp({ ...DEFAULT_CONFIG, ...config }, recognizePhoto);
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  test.after(() => server.close());
  const postBody = (body: BodyInit = jpeg, init: RequestInit & { duplex?: 'half' } = {}) =>
    fetch(server.url + IDENTIFICATIONS_PATH, { method: 'POST', body, ...init });
  return { ...server, postBody };
}

/** Emits `started` for each photo and answers on `release`. */
function createBlockedRecognizer() {
  const events = new EventEmitter();
  const release = once(events, 'release');
  const recognizePhoto = () => {
    events.emit('started');
    return release.then(() => ROSE_REPLY);
  };
  return { events, recognizePhoto };
}

async function assertError(response: Response, status: number, code: string) {
  assert.deepEqual([response.status, (await response.json()).error.code], [status, code]);
}

function buildForwardedInit(addresses: string): RequestInit {
  return { headers: { 'X-Forwarded-For': addresses } };
}

it('answers with rank, scientificName and commonName only', async (test) => {
  const { postBody } = await startTestServer(test);

  assert.deepEqual(await (await postBody()).json(), ROSE_REPLY);
});

it('answers GET /health without using the rate limit', async (test) => {
  const { url, postBody } = await startTestServer(test, { rateLimitPerMinute: 1 });

  assert.equal((await fetch(`${url}/health`)).status, 200);
  assert.equal((await postBody()).status, 200);
});

it('refuses a body over 5 MB', async (test) => {
  const { postBody } = await startTestServer(test);

  await assertError(await postBody(new Uint8Array(MAX_BODY_BYTES + 1)), 413, 'bodyTooLarge');
});

it('refuses a chunked body over 5 MB', async (test) => {
  const { postBody } = await startTestServer(test);
  const stream = new Blob([new Uint8Array(MAX_BODY_BYTES + 1)]).stream();

  await assertError(await postBody(stream, { duplex: 'half' }), 413, 'bodyTooLarge');
});

it('refuses an image over 25 megapixels', async (test) => {
  const { postBody } = await startTestServer(test);

  await assertError(await postBody(await createJpeg(5_001, 5_000)), 413, 'tooManyPixels');
});

for (const body of ['', 'not an image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']) {
  it(`refuses the body "${body}" as not an image`, async (test) => {
    const { postBody } = await startTestServer(test);

    await assertError(await postBody(body), 415, 'notAnImage');
  });
}

it('refuses an image that cannot be decoded', async (test) => {
  const { postBody } = await startTestServer(test, {}, async () => null);

  await assertError(await postBody(), 422, 'corruptImage');
});

it('refuses while the queue is full and accepts once it drains', async (test) => {
  const { events, recognizePhoto } = createBlockedRecognizer();
  const { postBody } = await startTestServer(test, { maxPendingRequestCount: 1 }, recognizePhoto);
  const pendingResponse = postBody();
  await once(events, 'started');

  await assertError(await postBody(), 503, 'busy');
  events.emit('release');
  assert.deepEqual([(await pendingResponse).status, (await postBody()).status], [200, 200]);
});

it('answers or refuses every request of a burst of 100', async (test) => {
  const { postBody } = await startTestServer(test);

  const responses = await Promise.all(Array.from({ length: 100 }, () => postBody()));

  assert.ok(responses.every((response) => [200, 503].includes(response.status)));
});

it('frees the queue slot after a failure, and logs no address', async (test) => {
  const logError = test.mock.method(console, 'error', () => undefined);
  const { postBody } = await startTestServer(test, { maxPendingRequestCount: 1 }, () =>
    Promise.reject(new Error('worker exited')),
  );

  await assertError(await postBody(), 500, 'internalError');
  await assertError(await postBody(), 500, 'internalError');
  assert.doesNotMatch(String(logError.mock.calls[0].arguments), /127\.0\.0\.1/);
});

it('limits a client, whatever X-Forwarded-For it sends, and says when to retry', async (test) => {
  const { postBody } = await startTestServer(test, { rateLimitPerMinute: 1 });
  await postBody(jpeg, buildForwardedInit('192.0.2.1'));

  const response = await postBody(jpeg, buildForwardedInit('192.0.2.2'));

  await assertError(response, 429, 'rateLimited');
  assert.ok(Number(response.headers.get('Retry-After')) > 0);
});

it('limits each client behind a trusted proxy by the address that the proxy appended', async (test) => {
  const { postBody } = await startTestServer(test, { rateLimitPerMinute: 1, trustedProxies: ['loopback'] });
  const statuses = [];
  for (const addresses of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
    statuses.push((await postBody(jpeg, buildForwardedInit(addresses))).status);
  }

  assert.deepEqual(statuses, [200, 200, 429]);
});

it('treats an IPv6 /64 as one client', () => {
  assert.equal(getClientKey('2001:db8::1'), getClientKey('2001:0DB8:0:0:ffff::2'));
  assert.notEqual(getClientKey('2001:db8::1'), getClientKey('2001:db8:0:1::1'));
  assert.notEqual(getClientKey('::ffff:192.0.2.1'), getClientKey('::ffff:192.0.2.2'));
});

it('allows only the configured origins', async (test) => {
  const { postBody } = await startTestServer(test, { corsOrigins: ['http://localhost:5173'] });
  const getAllowedOrigin = async (origin: string) =>
    (await postBody(jpeg, { headers: { Origin: origin } })).headers.get('Access-Control-Allow-Origin');

  assert.equal(await getAllowedOrigin('http://localhost:5173'), 'http://localhost:5173');
  assert.equal(await getAllowedOrigin('http://localhost:5174'), null);
});

it('answers a request in progress during shutdown', async (test) => {
  const { events, recognizePhoto } = createBlockedRecognizer();
  const { postBody, close } = await startTestServer(test, {}, recognizePhoto);
  const pendingResponse = postBody();
  await once(events, 'started');

  const shutdown = close();
  events.emit('release');

  assert.deepEqual(await (await pendingResponse).json(), ROSE_REPLY);
  await shutdown;
});
