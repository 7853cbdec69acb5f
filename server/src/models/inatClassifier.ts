import { readFile } from 'node:fs/promises';
import { loadAndCompile, Tensor } from '@litertjs/core';
import { CHANNEL_COUNT, type Classifier } from './classifier.ts';
import { loadLiteRtRuntime } from './liteRtRuntime.ts';
import { getModelFilePath, MODEL_FILES } from './modelFiles.ts';

const INPUT_SIDE_PX = 224;
/** The model is quantized: an output byte is the probability in 256ths. */
const OUTPUT_SCALE = 1 / 256;

/** Call once per thread: LiteRT's runtime is a singleton. */
export async function loadInatClassifier(modelDirectory: string): Promise<Classifier> {
  await loadLiteRtRuntime();
  const modelBytes = await readFile(getModelFilePath(modelDirectory, MODEL_FILES.inatModel));
  const model = await loadAndCompile(new Uint8Array(modelBytes), { accelerator: 'wasm' });

  return {
    inputSidePx: INPUT_SIDE_PX,
    async classifyPixels(pixels) {
      const input = new Tensor(new Uint8Array(pixels), [1, INPUT_SIDE_PX, INPUT_SIDE_PX, CHANNEL_COUNT]);
      let outputs: Tensor[] = [];
      try {
        outputs = await model.run([input]);
        return Float32Array.from(outputs[0].toTypedArray(), (value) => value * OUTPUT_SCALE);
      } finally {
        // Tensors are in WebAssembly memory, which is not garbage-collected.
        [input, ...outputs].forEach((tensor) => tensor.delete());
      }
    },
  };
}
