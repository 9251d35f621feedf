import { test as baseTest, expect } from '@playwright/test';

/** Runs in the page. A guide's seed comes from an id, so each run then draws the same guides. */
function installSequentialIds() {
  crypto.randomUUID = () => {
    const idCount = Number(sessionStorage.getItem('idCount')) + 1;
    sessionStorage.setItem('idCount', String(idCount));
    return `${idCount.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  };
}

/** Every test also fails on a console error, an uncaught exception or an outside request. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`uncaught exception: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) {
        problems.push(`outside request: ${url}`);
      }
    });

    await page.addInitScript(installSequentialIds);
    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export async function tapControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).tap();
}

/** Taps a slider at `fraction` of its track, from 0 to 1. */
export async function tapSlider(page, name, fraction) {
  const thumbSize = 24;
  const slider = page.getByRole('slider', { name, exact: true });
  const { width, height } = await slider.boundingBox();
  await slider.tap({
    position: { x: thumbSize / 2 + fraction * (width - thumbSize), y: height / 2 },
  });
}

/** Waits until the app accepts touches again, after a screen or sheet has opened or closed. */
export async function waitForTransition(page) {
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
}
