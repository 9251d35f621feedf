import type { Settings } from '@/models/settings';

type Language = Exclude<Settings['language'], 'system'>;

/** `deviceLocales` are in the user's order of preference. */
export function selectLanguage(
  preference: Settings['language'],
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (preference !== 'system') return preference;
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'es') ?? 'en';
}
