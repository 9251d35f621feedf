// Writes the data of the Licences page: each dependency, and each package in the phone bundles.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { listBundledPackages } from './bundled-packages';
import { runExpoCli } from './expo-cli';

const EXPORT_DIRECTORY = 'output/licenses';
const OUTPUT_PATH = 'src/features/about/data/licenses.json';

function readText(directory: string, fileName: string): string {
  return readFileSync(path.join(directory, fileName), 'utf8');
}

function listBundleSources(): string[] {
  runExpoCli(['export', '--output-dir', EXPORT_DIRECTORY, '--no-bytecode', '--source-maps']);
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readText(EXPORT_DIRECTORY, fileName)).sources);
}

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicense(name: string, directory: string) {
  const { license = '' } = JSON.parse(readText(directory, 'package.json'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => unwrapLines(readText(directory, fileName)));
  return { name, license, text: texts.join('\n\n') || license };
}

const directoriesByName = listBundledPackages(listBundleSources());
for (const name of Object.keys(dependencies)) directoriesByName.set(name, `node_modules/${name}`);

const licenses = Array.from(directoriesByName, ([name, directory]) => readLicense(name, directory));
licenses.sort((first, second) => first.name.localeCompare(second.name, 'en'));
const texts = Array.from(new Set(licenses.map(({ text }) => text)));
const packages = licenses.map(({ text, ...fields }) => ({
  ...fields,
  textIndex: texts.indexOf(text),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
