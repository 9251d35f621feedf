import path from 'node:path';
import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

const IOS_TEXTURE_SIZE = { width: 960, height: 1280 };
/** Android stretches the portrait picture over a landscape texture. */
const ANDROID_TEXTURE_SIZE = { width: 1280, height: 960 };

const ASYMMETRIC_PICTURE = [
  ['#ff0000', '#00ff00'],
  ['#0000ff', '#ffff00'],
];
const EXPECTED_CORNER_COLORS = {
  topLeft: [255, 0, 0],
  topRight: [0, 255, 0],
  bottomLeft: [0, 0, 255],
  bottomRight: [255, 255, 0],
};

function callHarness(page, functionName, options = {}) {
  return page.evaluate(
    ([name, argument]) => window.harness[name](argument),
    [functionName, options],
  );
}

test.beforeEach(async ({ page }) => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'support/frame-reader-harness.ts')],
    bundle: true,
    globalName: 'harness',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
});

test('reads an iOS texture upright and unmirrored', async ({ page }) => {
  const frame = await callHarness(page, 'readPicture', {
    picture: ASYMMETRIC_PICTURE,
    textureSize: IOS_TEXTURE_SIZE,
  });

  expect(frame.cornerColors).toEqual(EXPECTED_CORNER_COLORS);
});

test('reads an Android texture upright and unmirrored after a preview draw', async ({ page }) => {
  const { frame } = await callHarness(page, 'drawAndReadPicture', {
    picture: ASYMMETRIC_PICTURE,
    textureSize: ANDROID_TEXTURE_SIZE,
  });

  expect(frame.cornerColors).toEqual(EXPECTED_CORNER_COLORS);
});

test('draws the Android preview upright and unmirrored', async ({ page }) => {
  const { preview } = await callHarness(page, 'drawAndReadPicture', {
    picture: ASYMMETRIC_PICTURE,
    textureSize: ANDROID_TEXTURE_SIZE,
  });

  expect(preview.cornerColors).toEqual(EXPECTED_CORNER_COLORS);
});

test('returns a portrait 240 × 320 frame from a landscape texture', async ({ page }) => {
  const frame = await callHarness(page, 'readPicture', {
    picture: ASYMMETRIC_PICTURE,
    textureSize: ANDROID_TEXTURE_SIZE,
  });

  expect(frame.size).toEqual({ width: 240, height: 320 });
});

test('averages all four texel columns that a frame pixel covers', async ({ page }) => {
  const stripes = Array.from({ length: 960 }, (_, index) => (index % 4 === 0 ? '#c8c8c8' : '#000'));

  const frame = await callHarness(page, 'readPicture', {
    picture: [stripes],
    textureSize: IOS_TEXTURE_SIZE,
  });

  expect(frame.centerColor).toEqual([50, 50, 50]);
});

test('reads a texture that has received no image as black', async ({ page }) => {
  const frame = await callHarness(page, 'readEmptyTexture');

  expect(frame.centerColor).toEqual([0, 0, 0]);
});
