// The worker entry point is JavaScript because tsx's loader does not extend to worker threads on Node 20.
import onnx from 'onnxruntime-node';
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();
const { loadRecognizer } = await import('./recognizer.ts');

export default await loadRecognizer(workerData.modelDirectory, onnx);
