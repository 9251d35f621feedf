import { openDatabase } from '@/db/database';
import { readJournalContents } from '../backup-fixtures';

function summarizeNumbers(values) {
  return `${values.length} values, sum ${values.reduce((sum, value) => sum + value, 0)}`;
}

function summarizeShape({ kind, width, points, circles }) {
  return `${kind}, width ${width ?? 'none'}, ${summarizeNumbers(points ?? circles)}`;
}

function summarizeLayer({ geometry, ...records }) {
  return {
    ...records,
    geometry: geometry.elements.map(({ type, shapes }) => [type, ...shapes.map(summarizeShape)]),
  };
}

/** Returns every record as a launch reads it. Only coordinates and photo bytes are summarised. */
export function readJournalSummary(services) {
  const { pages, snapshots, feelings, prompts } = readJournalContents(services);
  return {
    pages: pages.map(({ page, layers }) => ({ page, layers: layers.map(summarizeLayer) })),
    snapshots: Object.fromEntries(
      Object.entries(snapshots).map(([path, bytes]) => [path, summarizeNumbers(bytes)]),
    ),
    feelings,
    prompts,
    settings: openDatabase(services).settings.readSettings(),
  };
}
