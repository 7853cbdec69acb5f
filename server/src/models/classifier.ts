export const CHANNEL_COUNT = 3;

export interface Classifier {
  inputSidePx: number;
  /** Takes a square of interleaved 8-bit RGB pixels and resolves with one probability per class. */
  classifyPixels(pixels: Uint8Array): Promise<Float32Array>;
}
