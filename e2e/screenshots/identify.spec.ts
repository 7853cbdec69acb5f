import type { Page } from '@playwright/test';
import { submitPhoto } from '../support/identify';
import { expectText, pressButton, selectTab, setPreviewOptions } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const SAFETY_LINE = /cannot tell whether a plant is safe to eat/;

const LONG_NAMED_IDENTIFICATION = {
  id: 'long-name',
  photoFileName: 'missing.jpg',
  rank: 'species',
  scientificName: 'Symphyotrichum novae-angliae',
  commonName: 'New England Michaelmas daisy or hairy starwort relative',
  createdAt: '2026-09-20T10:00:00.000Z',
} as const;

function openIdentify(page: Page) {
  return selectTab(page, 'Identify');
}

function identifyUntil(text: string | RegExp) {
  return async (page: Page) => {
    await openIdentify(page);
    await submitPhoto(page);
    await expectText(page, text);
  };
}

defineScreenshot('identify-empty', { sample: 'leeds' }, openIdentify);

defineScreenshot(
  'identify-limit',
  { sample: 'leeds', settings: { idMonth: '2027-04', idCount: 10, hasSeenUploadNotice: true } },
  openIdentify,
);

defineScreenshot(
  'identify-history',
  { sample: 'leeds', records: { identifications: [LONG_NAMED_IDENTIFICATION] } },
  async (page) => {
    await openIdentify(page);
    for (const reply of ['unsure', 'species'] as const) {
      await setPreviewOptions(page, { reply });
      await submitPhoto(page);
      await pressButton(page, 'Back');
    }
  },
);

defineScreenshot(
  'identify-uploading',
  { sample: 'leeds', identifier: 'slow' },
  identifyUntil('Looking at your photo'),
);

defineScreenshot(
  'identify-offline',
  { sample: 'leeds', identifier: 'unreachable' },
  identifyUntil('Needs a connection'),
);

defineScreenshot('identify-camera-denied', { sample: 'leeds', camera: 'permissionDenied' }, async (page) => {
  await openIdentify(page);
  await pressButton(page, 'Identify with camera');
});

for (const reply of ['species', 'genus', 'unsure'] as const) {
  defineScreenshot(`identification-${reply}`, { sample: 'leeds', reply }, identifyUntil(SAFETY_LINE));
}

defineScreenshot(
  'identification-long-text',
  { sample: 'leeds', records: { identifications: [LONG_NAMED_IDENTIFICATION] } },
  async (page) => {
    await openIdentify(page);
    await pressButton(page, /^New England/);
  },
);
