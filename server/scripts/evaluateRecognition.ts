import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { median } from 'simple-statistics';
import { formatServerUrl, readServerAddress, resolveUserPath } from '../src/config.ts';
import type { RecognitionReply } from '../src/recognition/recognizer.ts';
import { postPhoto, readLabeledPhotos, type LabeledPhoto } from './labeledPhotos.ts';
import { computeScores, isWrongAnswer, type PhotoResult } from './recognitionScores.ts';
import { startServerProcess } from './serverProcess.ts';

const USAGE = 'Usage: npm run evaluate:recognition -- PHOTO_DIRECTORY [--start-server]';

type TimedResult = PhotoResult & { latencyMs: number };

async function evaluatePhoto(serverUrl: string, photo: LabeledPhoto): Promise<TimedResult> {
  const startMs = performance.now();
  const response = await postPhoto(serverUrl, photo).catch((cause: unknown) => {
    throw new Error(`No response from ${serverUrl}. Run "npm run server" or pass --start-server.`, { cause });
  });
  const body = await response.text();

  const retrySeconds = response.headers.get('Retry-After');
  if (response.status === 429 && retrySeconds) {
    console.error(`Waiting ${retrySeconds} s for the server's RATE_LIMIT_PER_MINUTE`);
    await sleep(Number(retrySeconds) * 1000);
    return evaluatePhoto(serverUrl, photo);
  }
  if (!response.ok) {
    throw new Error(`${photo.fileName}: status ${response.status}, ${body}`);
  }
  const reply: RecognitionReply = JSON.parse(body);
  return { expectedName: photo.expectedName, reply, latencyMs: performance.now() - startMs };
}

/** Prints the wrong answers and the scores, and resolves with whether every score passes. */
async function evaluatePhotos(serverUrl: string, photos: LabeledPhoto[]): Promise<boolean> {
  const results: TimedResult[] = [];
  for (const photo of photos) {
    const result = await evaluatePhoto(serverUrl, photo);
    results.push(result);
    if (isWrongAnswer(result)) {
      console.log(`Wrong: ${photo.fileName} answered as ${result.reply.scientificName}`);
    }
  }

  const scores = computeScores(results);
  for (const { label, count, totalCount, isPassing } of scores) {
    const percent = ((100 * count) / Math.max(totalCount, 1)).toFixed(1);
    console.log(`${label}: ${count}/${totalCount} (${percent}%) ${isPassing ? 'pass' : 'FAIL'}`);
  }
  console.log(`Median latency: ${median(results.map((result) => result.latencyMs)).toFixed(0)} ms`);
  return scores.every((score) => score.isPassing);
}

async function runEvaluation(): Promise<boolean> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'start-server': { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const photos = await readLabeledPhotos(resolveUserPath(positionals[0]));
  const server = values['start-server'] ? await startServerProcess() : null;
  try {
    return await evaluatePhotos(server?.url ?? formatServerUrl(readServerAddress(process.env)), photos);
  } finally {
    await server?.stop();
  }
}

try {
  process.exitCode = (await runEvaluation()) ? 0 : 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
