import type { Context } from 'hono';

const ERROR_STATUSES = {
  notFound: 404,
  bodyTooLarge: 413,
  tooManyPixels: 413,
  notAnImage: 415,
  corruptImage: 422,
  rateLimited: 429,
  internalError: 500,
  busy: 503,
} as const;

export function respondWithError(
  context: Context,
  code: keyof typeof ERROR_STATUSES,
  message: string,
): Response {
  return context.json({ error: { code, message } }, ERROR_STATUSES[code]);
}
