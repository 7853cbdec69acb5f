import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface ModelFile {
  name: string;
  sha256: string;
}

/** The makers' files, unmodified. docs/recognition-server.md lists their URLs. */
export const MODEL_FILES = {
  inatModel: {
    name: 'mobilenet_v2_1.0_224_inat_plant_quant.tflite',
    sha256: '0193ad88e9f8f9d0f99e57852a5e6d8eccf16b9899a838a31a9de7ab8967c988',
  },
  inatLabels: {
    name: 'inat_plant_labels.txt',
    sha256: 'c3d744325edcf1e325637518be3103f63f7a63fd6fdc7f95e7ce6221ab97aaf5',
  },
  quarryingModel: {
    // The extension is spelled this way in the maker's repository.
    name: 'quarrying_plantid_model.oonx',
    sha256: 'b87e37f608fcc0b11b87e09c6793b74cb43deaf0b301e78b3698d548a6cef158',
  },
  quarryingLabels: {
    name: 'quarrying_plantid_label_map.txt',
    sha256: '63b218302e1320f6b4e14c7e8ac915c78eeb004ff6c5be9ce22420219d032a0d',
  },
  quarryingTaxa: {
    name: 'quarrying_plantid_label_map.json',
    sha256: '97d53b82060d858e0fe229578d9b3898dbffc10b108342357e4fb6180cc89618',
  },
} satisfies Record<string, ModelFile>;

export function getModelFilePath(modelDirectory: string, file: ModelFile): string {
  return join(modelDirectory, file.name);
}

async function findFileError(path: string, expectedSha256: string): Promise<string | null> {
  const hash = createHash('sha256');
  try {
    await pipeline(createReadStream(path), hash);
  } catch (error) {
    return `Cannot read model file ${path}: ${(error as NodeJS.ErrnoException).code}`;
  }
  const sha256 = hash.digest('hex');
  return sha256 === expectedSha256
    ? null
    : `Model file ${path} has SHA-256 ${sha256}, expected ${expectedSha256}`;
}

/** Rejects with one line for each file that is missing or altered. */
export async function verifyModelFiles(
  modelDirectory: string,
  files: ModelFile[] = Object.values(MODEL_FILES),
): Promise<void> {
  const results = await Promise.all(
    files.map((file) => findFileError(getModelFilePath(modelDirectory, file), file.sha256)),
  );
  const messages = results.filter((message) => message !== null);
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}
