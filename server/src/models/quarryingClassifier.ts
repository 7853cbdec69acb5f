import { readFile } from 'node:fs/promises';
import type * as OnnxRuntime from 'onnxruntime-node';
import { CHANNEL_COUNT, type Classifier } from './classifier.ts';
import { getModelFilePath, MODEL_FILES } from './modelFiles.ts';

const INPUT_SIDE_PX = 299;
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

/** The API that onnxruntime-node shares with onnxruntime-web, the benchmark's baseline. */
export type OnnxApi = Pick<typeof OnnxRuntime, 'InferenceSession' | 'Tensor'>;

/** Converts interleaved bytes (NHWC) to standardized planes (NCHW). */
export function convertToPlanes(pixels: Uint8Array): Float32Array {
  const pixelCount = pixels.length / CHANNEL_COUNT;
  const planes = new Float32Array(pixels.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      const intensity = pixels[index * CHANNEL_COUNT + channel] / 255;
      planes[channel * pixelCount + index] =
        (intensity - CHANNEL_MEANS[channel]) / CHANNEL_DEVIATIONS[channel];
    }
  }
  return planes;
}

export function computeSoftmax(logits: Float32Array): Float32Array {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

export async function loadQuarryingClassifier(modelDirectory: string, onnx: OnnxApi): Promise<Classifier> {
  const modelBytes = await readFile(getModelFilePath(modelDirectory, MODEL_FILES.quarryingModel));
  // One thread per session: the worker pool provides the parallelism.
  const session = await onnx.InferenceSession.create(modelBytes, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });

  return {
    inputSidePx: INPUT_SIDE_PX,
    async classifyPixels(pixels) {
      const input = new onnx.Tensor(convertToPlanes(pixels), [
        1,
        CHANNEL_COUNT,
        INPUT_SIDE_PX,
        INPUT_SIDE_PX,
      ]);
      const outputs = await session.run({ [session.inputNames[0]]: input });
      return computeSoftmax(outputs[session.outputNames[0]].data as Float32Array);
    },
  };
}
