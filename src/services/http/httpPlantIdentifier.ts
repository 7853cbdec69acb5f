import { recognitionReplySchema, type RecognitionReply } from '../../domain/records/identification';
import type { PlantIdentifier } from '../plantIdentifier';
import { SERVICE_TIMEOUT_MS, type ServiceResult } from '../serviceResult';

const IDENTIFICATIONS_PATH = '/v1/identifications';
const HTTPS_ENDPOINT = /^https:\/\/[^/\s]/i;
/** Loopback, and 10.0.2.2, the Android emulator's alias for its host. Release builds block cleartext to both. */
const DEVELOPMENT_ENDPOINT = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]|10\.0\.2\.2)(:\d+)?(\/|$)/i;

export interface HttpPlantIdentifierOptions {
  /** The server's base URL, such as `https://identify.example.com`. */
  endpoint: string | undefined;
  /** Reads the JPEG at `photoUri`. Its bytes are the whole request body. */
  createRequestBody(photoUri: string): Promise<RequestInit['body']>;
  timeoutMs?: number;
}

async function parseResponse(response: Response): Promise<ServiceResult<RecognitionReply>> {
  if (!response.ok) {
    return { isOk: false, errorCode: `http${response.status}` };
  }
  // A captive portal answers 200 with HTML.
  const reply = recognitionReplySchema.safeParse(await response.json().catch(() => null));
  return reply.success ? { isOk: true, value: reply.data } : { isOk: false, errorCode: 'invalidReply' };
}

export function createHttpPlantIdentifier({
  endpoint = '',
  createRequestBody,
  timeoutMs = SERVICE_TIMEOUT_MS,
}: HttpPlantIdentifierOptions): PlantIdentifier {
  const baseUrl = endpoint.trim().replace(/\/+$/, '');

  return {
    async identifyPlant(photoUri, signal) {
      if (baseUrl === '') {
        return { isOk: false, errorCode: 'endpointNotSet' };
      }
      if (!HTTPS_ENDPOINT.test(baseUrl) && !DEVELOPMENT_ENDPOINT.test(baseUrl)) {
        return { isOk: false, errorCode: 'endpointNotHttps' };
      }

      // React Native has neither `AbortSignal.any` nor `AbortSignal.timeout`.
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      signal?.addEventListener('abort', abortRequest);
      if (signal?.aborted) {
        abortRequest();
      }

      try {
        const response = await fetch(baseUrl + IDENTIFICATIONS_PATH, {
          method: 'POST',
          headers: { 'Content-Type': 'image/jpeg' },
          body: await createRequestBody(photoUri),
          credentials: 'omit',
          signal: controller.signal,
        });
        return await parseResponse(response);
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
