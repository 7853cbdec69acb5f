import type { Page } from '@playwright/test';
import { pressButton } from './preview';

export async function openZoneCard(page: Page) {
  await pressButton(page, /^Zone card/);
}

export async function openFrost(page: Page) {
  await openZoneCard(page);
  await pressButton(page, /^Frost dates/);
}
