import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. Record ids need to be unique, not secret, so `Math.random` is sufficient. */
export function createRecordId(): string {
  const random = Uint8Array.from({ length: UUID_BYTE_COUNT }, () => Math.floor(Math.random() * 256));
  return v4({ random });
}
