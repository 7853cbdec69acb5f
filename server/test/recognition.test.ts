import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { computeSoftmax, convertToPlanes } from '../src/models/quarryingClassifier.ts';
import { decideTaxon } from '../src/recognition/decision.ts';
import { findEnglishName } from '../src/recognition/englishNames.ts';
import { cropCenterSquare, decodePhoto } from '../src/recognition/photo.ts';
import { createRecognizer } from '../src/recognition/recognizer.ts';
import { createImage, createJpeg } from './images.ts';

const CLASS_NAMES = ['Rosa canina', 'Rosa rugosa', 'Rosa', 'Bellis perennis', null];

describe('decideTaxon', () => {
  const cases = [
    ['a species at a mean of 0.50', [0.75, 0, 0, 0, 0], [0.25, 0, 0, 0, 0], 'Rosa canina'],
    ['a genus whose species sum to 0.45', [0.5, 0, 0, 0, 0], [0, 0.4, 0, 0, 0], 'Rosa'],
    ['a genus for a certain genus class', [0, 0, 1, 0, 0], [0, 0, 1, 0, 0], 'Rosa'],
    ['the likelier of two genera', [0, 0, 0.92, 0, 0], [0, 0, 0, 0.98, 0], 'Bellis'],
    ['nothing below 0.45', [0.8, 0, 0, 0, 0], [0, 0, 0, 0.8, 0], undefined],
    ['nothing when the background is likeliest', [0.1, 0, 0, 0, 0.9], [0.1, 0, 0, 0, 0.9], undefined],
  ] as const;

  for (const [title, first, second, expectedName] of cases) {
    it(`answers ${title}`, () => {
      const outputs = [first, second].map((probabilities) => ({ classNames: CLASS_NAMES, probabilities }));

      assert.equal(decideTaxon(outputs)?.scientificName, expectedName);
    });
  }
});

describe('findEnglishName', () => {
  const inatNames = new Map([
    ['Daucus carota', "Queen Anne's lace"],
    ['Rosa canina', 'Dog rose'],
    ['Conium maculatum', 'Poison hemlock'],
  ]);
  const cases = [
    ['prefers the garden name', 'Daucus carota', 'Carrot (wild or garden)'],
    ['uses the inat name of a species', 'Rosa canina', 'Dog rose'],
    ['falls back from a species to its genus', 'Rosa xanthina', 'Rose'],
    ['names a genus after one of its species', 'Conium', 'Poison hemlock relative'],
    ['returns null without any name', 'Kingdonia uniflora', null],
  ] as const;

  for (const [title, scientificName, expectedName] of cases) {
    it(title, () => assert.equal(findEnglishName(scientificName, inatNames), expectedName));
  }
});

describe('pre-processing', () => {
  it('applies the EXIF orientation and fits the photo inside 512 pixels', async () => {
    const photo = await decodePhoto(
      await createImage(1024, 512).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    assert.deepEqual([photo?.width, photo?.height], [256, 512]);
  });

  it('flattens transparency on white', async () => {
    const photo = await decodePhoto(await createImage(1, 1, 'transparent').png().toBuffer());

    assert.deepEqual([...(photo?.pixels ?? [])], [255, 255, 255]);
  });

  it('converts greyscale to three channels', async () => {
    const photo = await decodePhoto(await createImage(2, 2).toColorspace('b-w').jpeg().toBuffer());

    assert.equal(photo?.pixels.length, 2 * 2 * 3);
  });

  it('crops to the centre square', async () => {
    const image = createImage(100, 100, 'white').extend({ left: 100, right: 100, background: 'black' });
    const photo = await decodePhoto(await image.png().toBuffer());
    assert.ok(photo);

    assert.deepEqual([...(await cropCenterSquare(photo, 8))], Array(8 * 8 * 3).fill(255));
  });

  it('standardizes each channel into its own plane', () => {
    const planes = convertToPlanes(Uint8Array.of(255, 0, 0, 0, 255, 0));

    assert.deepEqual(
      Array.from(planes, (value) => value.toFixed(2)),
      ['2.25', '-2.12', '-2.04', '2.43', '-1.80', '-1.80'],
    );
  });

  it('computes softmax without overflow', () => {
    assert.deepEqual([...computeSoftmax(Float32Array.of(1000, 1000))], [0.5, 0.5]);
  });
});

describe('createRecognizer', () => {
  function createFixedRecognizer(probabilities: number[]) {
    const classifyPixels = async () => Float32Array.from(probabilities);
    return createRecognizer([{ classNames: CLASS_NAMES, inputSidePx: 8, classifyPixels }], new Map());
  }

  it('adds the English name to a decision', async () => {
    const reply = await createFixedRecognizer([0, 0, 0, 1, 0])(await createJpeg(1, 1));

    assert.deepEqual(reply, { rank: 'species', scientificName: 'Bellis perennis', commonName: 'Daisy' });
  });

  it('replies unsure without names', async () => {
    const reply = await createFixedRecognizer([0, 0, 0, 0, 1])(await createJpeg());

    assert.deepEqual(reply, { rank: 'unsure', scientificName: null, commonName: null });
  });

  it('resolves with null for a truncated JPEG', async () => {
    const jpeg = await createJpeg(800, 800);

    assert.equal(await createFixedRecognizer([1, 0, 0, 0, 0])(jpeg.subarray(0, jpeg.length / 2)), null);
  });
});
