import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import licenses from '@/features/about/data/licenses.json';
import { listBundledPackages } from '../../scripts/bundled-packages';
import { runExpoCli } from '../../scripts/expo-cli';

const EXPORT_TIMEOUT_MS = 600_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
const itWithHermesCompiler = HAS_HERMES_COMPILER ? it : it.skip;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'onionskin-export-'));

beforeAll(() => {
  const bytecodeOptions = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpoCli(['export', '--output-dir', outputDirectory, ...bytecodeOptions, '--source-maps']);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

describe.each(['ios', 'android'])('%s bundle', (platform) => {
  let bundlePath;
  let sources;

  beforeAll(() => {
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    sources = readJson(`${bundlePath}.map`).sources;
  });

  itWithHermesCompiler('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it('holds the app and the phone services', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['/src/app.tsx', '/src/services/device-services.ts']),
    );
  });

  it('holds no development or test code', () => {
    const developmentPattern = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\./;

    expect(sources.filter((source) => developmentPattern.test(source))).toEqual([]);
  });

  it('holds only packages that the Licences page lists', () => {
    const listedNames = licenses.packages.map(({ name }) => name);

    const bundledNames = Array.from(listBundledPackages(sources).keys());

    expect(bundledNames.filter((name) => !listedNames.includes(name))).toEqual([]);
  });

  it('holds no library of the browser preview', () => {
    const browserPattern = /\/node_modules\/(react-native-web|react-dom|idb-keyval)\//;

    expect(sources.filter((source) => browserPattern.test(source))).toEqual([]);
  });
});
