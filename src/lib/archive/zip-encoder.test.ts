import { strToU8, unzipSync } from 'fflate';
import { createZipEncoder } from './zip-encoder';

const DATE = new Date('2027-01-07T21:40:00.000Z');

it('emits a whole file before it has the content of the next', async () => {
  const encoder = createZipEncoder(['a', 'b'], DATE);

  const { chunks } = await encoder.encodeFile('a', new Uint8Array(100_000));

  expect(Buffer.concat(chunks)).toHaveLength(100_031);
});

it('returns the CRC-32 of the content', async () => {
  const { checksum } = await createZipEncoder(['a'], DATE).encodeFile('a', strToU8('123456789'));

  expect(checksum).toBe(0xcbf43926);
});

it('completes the ZIP file with the chunks of the last path', async () => {
  const files = { 'a/b': new Uint8Array(40_000).fill(7), c: new Uint8Array(), d: Uint8Array.of(1) };
  const encoder = createZipEncoder(Object.keys(files), DATE);
  const chunks = [];

  for (const [path, content] of Object.entries(files)) {
    chunks.push(...(await encoder.encodeFile(path, content)).chunks);
  }

  expect(unzipSync(new Uint8Array(Buffer.concat(chunks)))).toEqual(files);
});

it('rejects a path that is out of order', async () => {
  const encoder = createZipEncoder(['a', 'b'], DATE);

  await expect(encoder.encodeFile('b', strToU8(''))).rejects.toThrow('path must be a, received b');
});
