import type { ZonedTimestamp } from '@/lib/local-date';

/** Something that an export or a restore had to leave out, and names to the user. */
export type Omission = {
  kind: 'page' | 'layer' | 'guide' | 'snapshot' | 'feelings' | 'prompts' | 'settings' | 'index';
  /** The file of the archive that is affected. */
  path: string;
  /** The date of the page or layer, and the page's title, where they are known. */
  origin?: ZonedTimestamp & { title?: string };
};

export function createOrigin(
  { createdAt, utcOffsetMinutes }: ZonedTimestamp,
  title?: string,
): Omission['origin'] {
  return { createdAt, utcOffsetMinutes, title };
}
