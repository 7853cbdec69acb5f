import type { Page } from '@playwright/test';
import { pressButton, selectTab } from './preview';

export async function openTool(page: Page, title: string) {
  await selectTab(page, 'Tools');
  await pressButton(page, new RegExp(`^(Pro, )?${title},`));
}
