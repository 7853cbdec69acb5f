import { readServerConfig } from './config.ts';
import { createApp } from './http/app.ts';
import { startHttpServer } from './http/httpServer.ts';
import { verifyModelFiles } from './models/modelFiles.ts';
import { startWorkerPool } from './recognition/workerPool.ts';

/** The listeners stay, because npm and the terminal can each deliver the same signal. */
function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const config = readServerConfig(process.env);
  await verifyModelFiles(config.modelDirectory);

  // loadLiteRt always probes for WebGPU, and has no option to skip the probe or set a log level.
  console.log('Loading the models for the CPU. The WebGPU and NPU warnings from LiteRT are expected.');
  const pool = await startWorkerPool(config.modelDirectory, config.workerCount);
  try {
    const server = await startHttpServer(createApp(config, pool.recognizePhoto), config);
    const shutdownSignal = waitForShutdownSignal();
    console.log(`Listening on ${server.url}`);
    await shutdownSignal;
    console.log('Shutting down');
    await server.close();
  } finally {
    await pool.close();
  }
}

try {
  await runServer();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
