import {
  archiveIndexSchema,
  FEELINGS_PATH,
  getPagePath,
  INDEX_PATH,
  MANIFEST_PATH,
  type Manifest,
  PROMPTS_PATH,
  portableSettingsSchema,
  SETTINGS_PATH,
} from '@/models/archive';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import { serializePageDocument } from '@/models/page-document';
import { FORMAT_VERSION, type LayerRecords } from '@/models/records';
import { generateDraft } from '@/store/draft-records';
import type { BackupContext } from '../utils/backup-context';
import { readLocalLayerRecords } from '../utils/local-pages';
import { createOrigin, type Omission } from '../utils/omission';
import type { ExportPlan, PlannedPage, PlannedSnapshot } from './plan-export';

/** A layer with its guide and a few dozen events, as JSON. */
const TYPICAL_LAYER_BYTE_COUNT = 5000;
const JSON_INDENT = 2;

export type ArchiveFile = {
  path: string;
  /** Exact for a snapshot, and an estimate for a JSON file. */
  byteCount: number;
  /** `checksums` has the CRC-32 of each file that precedes this one, by path. */
  readContent(checksums: ReadonlyMap<string, number>): Uint8Array;
};

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value, null, JSON_INDENT));
}

function createJsonFile(path: string, value: unknown): ArchiveFile {
  const content = encodeJson(value);
  return { path, byteCount: content.length, readContent: () => content };
}

/** Replaces the unreadable records, so that the layer's text and snapshot are still exported. */
function rebuildLayerRecords({ database }: BackupContext, page: Page, layer: Layer): LayerRecords {
  const { journalReader, feelings } = database;
  const guideParams = journalReader.readGuideParams(layer.id);
  const generated = generateDraft(page, layer, guideParams?.seed ?? 0, feelings.readAll());
  return {
    layer,
    guideParams: guideParams ?? generated.guideParams,
    geometry: journalReader.readGeometry(layer.id) ?? generated.geometry,
    events: journalReader.readEvents(layer.id) ?? [],
  };
}

function createPageFile(
  context: BackupContext,
  { page, layers }: PlannedPage,
  omissions: Omission[],
): ArchiveFile {
  const path = getPagePath(page.id);

  function readRecords(layer: Layer): LayerRecords {
    const records = readLocalLayerRecords(context, layer.id);
    if (records) return records;
    omissions.push({ kind: 'guide', path, origin: createOrigin(layer, page.title) });
    return rebuildLayerRecords(context, page, layer);
  }

  return {
    path,
    byteCount: layers.length * TYPICAL_LAYER_BYTE_COUNT,
    readContent: () =>
      new TextEncoder().encode(serializePageDocument({ page, layers: layers.map(readRecords) })),
  };
}

function createSnapshotFile(
  { fileStore }: BackupContext,
  { path, byteCount, origin }: PlannedSnapshot,
  omissions: Omission[],
): ArchiveFile {
  function readContent(): Uint8Array {
    try {
      return fileStore.readBytes(path);
    } catch {
      omissions.push({ kind: 'snapshot', path, origin });
      // The encoder needs content for each planned path. A restore treats an empty file as missing.
      return new Uint8Array();
    }
  }

  return { path, byteCount, readContent };
}

function createIndexFile(plan: ExportPlan): ArchiveFile {
  function readContent(checksums: ReadonlyMap<string, number>): Uint8Array {
    const pages = plan.pages.map(({ page }) => page);
    const snapshotChecksums = Object.fromEntries(
      plan.snapshots.map(({ path }) => [path, checksums.get(path)]),
    );
    return encodeJson(archiveIndexSchema.parse({ pages, snapshotChecksums }));
  }

  return { path: INDEX_PATH, byteCount: 0, readContent };
}

/** Returns the archive's files in the order of writing. */
export function listArchiveFiles(
  context: BackupContext,
  plan: ExportPlan,
  exportedAt: string,
): ArchiveFile[] {
  const { feelings, prompts, settings } = context.database;
  const manifest: Manifest = { formatVersion: FORMAT_VERSION, exportedAt };

  return [
    createJsonFile(MANIFEST_PATH, manifest),
    createJsonFile(FEELINGS_PATH, feelings.readAll()),
    createJsonFile(PROMPTS_PATH, prompts.readAll()),
    createJsonFile(SETTINGS_PATH, portableSettingsSchema.parse(settings.readSettings())),
    ...plan.pages.map((page) => createPageFile(context, page, plan.omissions)),
    ...plan.snapshots.map((snapshot) => createSnapshotFile(context, snapshot, plan.omissions)),
    createIndexFile(plan),
  ];
}
