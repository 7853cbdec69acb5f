import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { normalizeClassName, parseInatLabels, parseQuarryingLabels } from '../src/models/classNames.ts';
import { MODEL_FILES, verifyModelFiles } from '../src/models/modelFiles.ts';
import { startWorkerPool } from '../src/recognition/workerPool.ts';

/** The SHA-256 of "abc", from FIPS 180-2. */
const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const modelDirectory = await mkdtemp(join(tmpdir(), 'sowlight-models-'));
await writeFile(join(modelDirectory, 'intact.txt'), 'abc');
await writeFile(join(modelDirectory, 'altered.txt'), 'abd');
after(() => rm(modelDirectory, { recursive: true }));

describe('model files', () => {
  const verifyFile = (name: string) => verifyModelFiles(modelDirectory, [{ name, sha256: ABC_SHA256 }]);

  it('accepts an intact file', () => verifyFile('intact.txt'));

  it('names an altered file', () => assert.rejects(verifyFile('altered.txt'), /altered\.txt has SHA-256/));

  it('stops the server at start-up and names each missing file', () => {
    const mainPath = fileURLToPath(new URL('../src/main.ts', import.meta.url));
    const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', mainPath], {
      env: { RECOGNITION_MODEL_DIRECTORY: modelDirectory },
      encoding: 'utf8',
    });

    assert.equal(status, 1);
    Object.values(MODEL_FILES).forEach((file) => assert.ok(stderr.includes(file.name), stderr));
  });

  it('rejects startWorkerPool when a worker cannot load them', () =>
    assert.rejects(startWorkerPool(modelDirectory, 1), /ENOENT/));
});

describe('class names', () => {
  const cases = [
    ['Brassica oleracea var. italica', 'Brassica oleracea'],
    ["Rosa 'Peace'", 'Rosa'],
    ['Malus ×domestica', 'Malus domestica'],
    ['Nymphaea alba&Nymphaea lotus', 'Nymphaea'],
    ['Maranta&Calathea', null],
    ['Cerasus serrulata', 'Prunus serrulata'],
    ['Lycopersicon esculentum', 'Solanum lycopersicum'],
    ['Bambusoideae', null],
    ['background', null],
  ] as const;

  for (const [latinName, expectedName] of cases) {
    it(`normalizes ${latinName} to ${expectedName}`, () =>
      assert.equal(normalizeClassName(latinName), expectedName));
  }

  it('reads inat labels, decodes escapes and ignores the English name of a subspecies', () => {
    const labels = parseInatLabels(
      '0 Malus \\xd7domestica (Apple)\n1 Schefflera digitata (Pat\\u0113)\n2 Pinus contorta contorta (Shore pine)\n3 background\n',
    );

    assert.deepEqual(labels.inatClasses, ['Malus domestica', 'Schefflera digitata', 'Pinus contorta', null]);
    assert.deepEqual([...labels.inatEnglishNames.values()], ['Apple', 'Patē']);
  });

  it('names a quarrying class by full name, then by its own name, then by last segment', () => {
    const taxa = {
      species_taxons: { 0: { chinese_name: 'family_genus_daisy', latin_name: 'Bellis perennis' } },
      genus_taxons: {},
    };
    const text = '0,family_genus_daisy,Rosa\n1,other_daisy,Rosa\n2,other_daisy,\n3,fungus,\n';

    assert.deepEqual(parseQuarryingLabels(text, taxa), ['Bellis perennis', 'Rosa', 'Bellis perennis', null]);
  });
});
