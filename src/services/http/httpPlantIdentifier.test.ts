import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createHttpPlantIdentifier } from './httpPlantIdentifier';

const PHOTO_URI = 'file:///cache/IMG_0042.jpg';
const ROSE_REPLY = { rank: 'genus', scientificName: 'Rosa', commonName: 'Rose' };

let server: Server | undefined;

async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function createIdentifier(endpoint: string | undefined, timeoutMs?: number) {
  return createHttpPlantIdentifier({ endpoint, timeoutMs, createRequestBody: async () => 'jpeg bytes' });
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  jest.restoreAllMocks();
});

it('posts the photo bytes and no file name', async () => {
  let received;
  const endpoint = await startServer(async (request, response) => {
    received = { url: request.url, headers: request.rawHeaders.join(), body: await text(request) };
    response.end(JSON.stringify(ROSE_REPLY));
  });

  await createIdentifier(` ${endpoint}/ `).identifyPlant(PHOTO_URI);

  expect(received).toEqual({
    url: '/v1/identifications',
    headers: expect.not.stringContaining('IMG_0042'),
    body: 'jpeg bytes',
  });
});

it('returns rank, scientificName and commonName and drops other fields', async () => {
  const endpoint = await startServer((_, response) =>
    response.end(JSON.stringify({ ...ROSE_REPLY, score: 1 })),
  );

  expect(await createIdentifier(endpoint).identifyPlant(PHOTO_URI)).toEqual({
    isOk: true,
    value: ROSE_REPLY,
  });
});

it.each([
  [503, '{}', 'http503'],
  [200, '<html>Sign in</html>', 'invalidReply'],
  [200, '{"rank":"cultivar"}', 'invalidReply'],
])('returns an error result for status %i with body %s', async (status, body, errorCode) => {
  const endpoint = await startServer((_, response) => response.writeHead(status).end(body));

  expect(await createIdentifier(endpoint).identifyPlant(PHOTO_URI)).toEqual({ isOk: false, errorCode });
});

it('rejects after timeoutMs', async () => {
  const endpoint = await startServer(() => undefined);

  await expect(createIdentifier(endpoint, 20).identifyPlant(PHOTO_URI)).rejects.toThrow();
});

it('rejects when signal aborts during the request', async () => {
  const controller = new AbortController();
  const endpoint = await startServer(() => controller.abort());

  await expect(createIdentifier(endpoint).identifyPlant(PHOTO_URI, controller.signal)).rejects.toThrow();
});

it.each([
  [undefined, 'endpointNotSet'],
  [' ', 'endpointNotSet'],
  ['http://identify.invalid', 'endpointNotHttps'],
  ['http://localhost.invalid', 'endpointNotHttps'],
  ['http://localhost:80@identify.invalid', 'endpointNotHttps'],
  ['identify.invalid', 'endpointNotHttps'],
])('sends nothing to endpoint %p', async (endpoint, errorCode) => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));

  expect(await createIdentifier(endpoint).identifyPlant(PHOTO_URI)).toEqual({ isOk: false, errorCode });
  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each(['https://identify.invalid/plants', 'http://localhost:8787', 'http://10.0.2.2:8787'])(
  'accepts endpoint %s',
  async (endpoint) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(ROSE_REPLY));

    await createIdentifier(endpoint).identifyPlant(PHOTO_URI);

    expect(fetchSpy.mock.calls[0][0]).toBe(`${endpoint}/v1/identifications`);
  },
);
