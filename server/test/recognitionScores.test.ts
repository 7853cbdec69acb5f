import assert from 'node:assert/strict';
import { it } from 'node:test';
import { computeScores, isWrongAnswer, type PhotoResult } from '../scripts/recognitionScores.ts';

function buildResult(expectedName: string | null, scientificName: string | null): PhotoResult {
  const committedRank = scientificName?.includes(' ') ? 'species' : 'genus';
  const rank = scientificName ? committedRank : 'unsure';
  return { expectedName, reply: { rank, scientificName, commonName: scientificName } };
}

function findFailingLabels(results: PhotoResult[]): string[] {
  return computeScores(results).flatMap((score) => (score.isPassing ? [] : [score.label]));
}

const cases = [
  ['Rosa canina', 'Rosa', false],
  ['Rosa', 'Rosa canina', false],
  ['Rosa canina', null, false],
  ['Rosa canina', 'Rosa rugosa', true],
  ['Rosa canina', 'Rubus', true],
  [null, 'Rosa', true],
] as const;

for (const [expectedName, scientificName, isWrong] of cases) {
  it(`scores ${scientificName} for the label ${expectedName} as ${isWrong ? 'wrong' : 'not wrong'}`, () => {
    assert.equal(isWrongAnswer(buildResult(expectedName, scientificName)), isWrong);
  });
}

it('fails on one answered non-plant, even at 95% precision', () => {
  const results = [...Array(19).fill(buildResult('Rosa', 'Rosa')), buildResult(null, 'Rosa')];

  assert.deepEqual(findFailingLabels(results), ['Non-plants answered']);
});

it('fails when nothing is answered', () => {
  assert.ok(findFailingLabels([buildResult('Rosa', null)]).includes('Coverage'));
});
