import { openBed } from '../support/lightPages';
import { defineScreenshot } from '../support/screenshots';

defineScreenshot('light-cards', { sample: 'leeds' }, async (page) => {
  await openBed(page, 'Under the apple');
  await page.getByRole('heading', { name: 'Light map' }).evaluate((heading) => heading.scrollIntoView());
});
