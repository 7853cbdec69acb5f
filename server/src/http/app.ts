import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { ServerConfig } from '../config.ts';
import { MAX_PIXEL_COUNT, readPixelCount } from '../recognition/photo.ts';
import type { RecognizePhoto } from '../recognition/recognizer.ts';
import { respondWithError } from './errorResponse.ts';
import { createRateLimit } from './rateLimit.ts';

export const IDENTIFICATIONS_PATH = '/v1/identifications';
export const MAX_BODY_BYTES = 5_000_000;
const BUSY_RETRY_SECONDS = 2;

export type AppConfig = Pick<
  ServerConfig,
  'rateLimitPerMinute' | 'maxPendingRequestCount' | 'trustedProxies' | 'corsOrigins'
>;

export type App = Hono<{ Bindings: HttpBindings }>;

function createIdentificationHandler(recognizePhoto: RecognizePhoto, maxPendingRequestCount: number) {
  let pendingRequestCount = 0;

  return async (context: Context): Promise<Response> => {
    const photoBytes = new Uint8Array(await context.req.arrayBuffer());
    const pixelCount = await readPixelCount(photoBytes);
    if (pixelCount === null) {
      return respondWithError(context, 'notAnImage', 'The body must be a JPEG, PNG or WebP image');
    }
    if (pixelCount > MAX_PIXEL_COUNT) {
      const message = `The image has ${pixelCount} pixels, the limit is ${MAX_PIXEL_COUNT}`;
      return respondWithError(context, 'tooManyPixels', message);
    }
    // Counted after the upload, so that slow connections cannot fill the queue.
    if (pendingRequestCount >= maxPendingRequestCount) {
      context.header('Retry-After', String(BUSY_RETRY_SECONDS));
      return respondWithError(context, 'busy', 'The recognition queue is full');
    }

    pendingRequestCount++;
    const reply = await recognizePhoto(photoBytes).finally(() => pendingRequestCount--);
    return reply
      ? context.json(reply)
      : respondWithError(context, 'corruptImage', 'The image cannot be decoded');
  };
}

export function createApp(config: AppConfig, recognizePhoto: RecognizePhoto): App {
  const app: App = new Hono();
  app.use(cors({ origin: config.corsOrigins, allowMethods: ['POST'], allowHeaders: ['Content-Type'] }));

  app.get('/health', (context) => context.json({ status: 'ok' }));
  app.post(
    IDENTIFICATIONS_PATH,
    createRateLimit(config.rateLimitPerMinute, config.trustedProxies),
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (context) => respondWithError(context, 'bodyTooLarge', `The limit is ${MAX_BODY_BYTES} bytes`),
    }),
    createIdentificationHandler(recognizePhoto, config.maxPendingRequestCount),
  );

  app.notFound((context) => respondWithError(context, 'notFound', `Use POST ${IDENTIFICATIONS_PATH}`));
  app.onError((error, context) => {
    // A cancelled upload is not a failure. The log holds nothing from the request.
    if (!context.env.incoming.errored) {
      console.error(`Request failed: ${error.stack}`);
    }
    return respondWithError(context, 'internalError', 'Recognition failed');
  });
  return app;
}
