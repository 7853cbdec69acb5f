import type { Page } from '@playwright/test';

/** Longer than the delay of a list's next batch and of the reminder refill. */
const QUIET_PERIOD_MS = 350;

/** Runs in the page. It resolves when no element has been added or removed for `quietPeriodMs`. */
async function waitUntilQuiet(quietPeriodMs: number): Promise<void> {
  let observer: MutationObserver | undefined;
  await new Promise((resolve) => {
    let timer = setTimeout(resolve, quietPeriodMs);
    observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, quietPeriodMs);
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
  // An observer that stays connected slows every later change to the page.
  observer?.disconnect();
}

export function waitForStablePage(page: Page, quietPeriodMs = QUIET_PERIOD_MS): Promise<void> {
  return page.evaluate(waitUntilQuiet, quietPeriodMs);
}
