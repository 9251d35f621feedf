import sharp from 'sharp';
import { copyColorProfile } from './color-profile';

function createImage() {
  return sharp({ create: { width: 8, height: 6, channels: 3, background: '#c82828' } });
}

async function readResultMetadata(source, target = createImage().jpeg()) {
  const result = copyColorProfile(await source.toBuffer(), await target.toBuffer());
  return sharp(Buffer.from(result)).metadata();
}

it('copies a Display P3 profile', async () => {
  const source = createImage().withIccProfile('p3').jpeg();
  const { icc: expectedProfile } = await sharp(await source.toBuffer()).metadata();

  expect(await readResultMetadata(source)).toMatchObject({ width: 8, icc: expectedProfile });
});

it('copies no EXIF data', async () => {
  const source = createImage()
    .withIccProfile('p3')
    .withExif({ IFD0: { Make: 'Phone' } })
    .jpeg();

  expect((await readResultMetadata(source)).exif).toBeUndefined();
});

it.each(['jpeg', 'png'])('adds no profile from a %s without one', async (format) => {
  expect((await readResultMetadata(createImage().toFormat(format))).hasProfile).toBe(false);
});

it('returns a target that has its own profile unchanged', async () => {
  const source = await createImage().withIccProfile('p3').jpeg().toBuffer();
  const target = await createImage().withIccProfile('srgb').jpeg().toBuffer();

  expect(copyColorProfile(source, target)).toBe(target);
});
