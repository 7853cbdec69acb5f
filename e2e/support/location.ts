import type { Page } from '@playwright/test';
import { pressButton } from './preview';

export async function chooseTown(page: Page, searchText: string, resultLabel: string) {
  await page.getByRole('searchbox').fill(searchText);
  await pressButton(page, resultLabel);
}
