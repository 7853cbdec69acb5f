import { Piscina } from 'piscina';
import type { RecognitionReply, RecognizePhoto } from './recognizer.ts';

export interface WorkerPool {
  recognizePhoto: RecognizePhoto;
  close(): Promise<void>;
}

/** Resolves once a worker has loaded the models, and rejects when loading fails. */
export async function startWorkerPool(modelDirectory: string, workerCount: number): Promise<WorkerPool> {
  const pool = new Piscina<Uint8Array, RecognitionReply | null>({
    filename: new URL('./worker.mjs', import.meta.url).href,
    workerData: { modelDirectory },
    minThreads: workerCount,
    maxThreads: workerCount,
    // An idle worker must keep running its event loop, which finalizes native buffers.
    atomics: 'disabled',
  });
  // Piscina replaces a crashed worker. Without a listener the event would end the process.
  pool.on('error', (error: Error) => console.error(`Recognition worker failed: ${error.message}`));

  await pool.run(new Uint8Array());
  return { recognizePhoto: (photoBytes) => pool.run(photoBytes), close: () => pool.close() };
}
