import type { Page } from '@playwright/test';
import { chooseTown } from '../support/location';
import { expectText, fillField, pressButton, selectTab } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

function searchUntil(searchText: string, expectedText: string) {
  return async (page: Page) => {
    await pressButton(page, 'Find my garden');
    await page.getByRole('searchbox').fill(searchText);
    await expectText(page, expectedText);
  };
}

async function chooseLeeds(page: Page) {
  await pressButton(page, 'Find my garden');
  await chooseTown(page, 'leeds', 'Leeds, England, United Kingdom');
}

function confirmLeedsUntil(expectedText: string) {
  return async (page: Page) => {
    await chooseLeeds(page);
    await pressButton(page, 'Start my garden');
    await expectText(page, expectedText);
  };
}

defineScreenshot('onboarding-welcome', {});
defineScreenshot('location-empty', {}, searchUntil('', 'The nearest town'));
defineScreenshot('location-filled', {}, searchUntil('newport', 'Isle of Wight'));
defineScreenshot('location-no-result', {}, searchUntil('Little Snoring by the Sea', 'No match for'));
defineScreenshot('location-loading', { places: 'slow' }, searchUntil('leeds', 'Searching'));
defineScreenshot('location-error', { places: 'unreachable' }, searchUntil('leeds', 'Needs a connection'));
defineScreenshot('location-coordinates-error', {}, async (page) => {
  await pressButton(page, 'Find my garden');
  await selectTab(page, 'Coordinates');
  await fillField(page, 'Latitude', '144.96');
  await fillField(page, 'Longitude', '-37.81');
  await pressButton(page, 'Use these coordinates');
});
defineScreenshot('new-garden-filled', {}, chooseLeeds);
defineScreenshot('new-garden-polar-night', {}, async (page) => {
  await pressButton(page, 'Find my garden');
  await chooseTown(page, '69.65, 18.96', '69.65° N, 18.96° E');
});
defineScreenshot('new-garden-loading', { climate: 'slow' }, confirmLeedsUntil('Finding your frost dates'));
defineScreenshot('new-garden-error', { climate: 'unreachable' }, confirmLeedsUntil('Needs a connection'));
