import { z } from 'zod';
import { timestampSchema } from './fields';
import { pageSchema } from './page';
import { settingsSchema } from './settings';

/** A file of this name identifies an archive, and marks its root directory. */
export const MANIFEST_PATH = 'onionskin.json';
export const INDEX_PATH = 'index.json';
export const FEELINGS_PATH = 'feelings.json';
export const PROMPTS_PATH = 'prompts.json';
export const SETTINGS_PATH = 'settings.json';

export const PAGE_PATH_PATTERN = /^pages\/[0-9a-f-]{36}\.json$/;

export function getPagePath(pageId: string): string {
  return `pages/${pageId}.json`;
}

/** The one field that the manifest has in every format version. */
export const manifestVersionSchema = z.object({ formatVersion: z.int().min(1) });

export const manifestSchema = manifestVersionSchema.extend({ exportedAt: timestampSchema });
export type Manifest = z.infer<typeof manifestSchema>;

/** What the export wrote. Zipping the files again renews the ZIP's own list and checksums. */
export const archiveIndexSchema = z.object({
  pages: z.array(
    pageSchema.pick({ id: true, createdAt: true, utcOffsetMinutes: true, title: true }),
  ),
  /** The CRC-32 of each snapshot, by path. */
  snapshotChecksums: z.record(z.string(), z.uint32()),
});

/** Parsing `Settings` with this schema drops the fields that belong to one device. */
export const portableSettingsSchema = settingsSchema
  .omit({ isAppLockEnabled: true, lastExportedAt: true, exportOfferDismissedAt: true })
  .extend({ reminder: settingsSchema.shape.reminder.omit({ isEnabled: true }) });
export type PortableSettings = z.infer<typeof portableSettingsSchema>;
