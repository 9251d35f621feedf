export const FEELINGS = [
  {
    id: '00000001-0000-4000-8000-000000000000',
    label: '懐かしい',
    builtIn: false,
    elements: ['line', 'loop', 'wave', 'dots', 'region', 'openPath'],
    isRemoved: false,
    createdAt: '2026-12-30T09:00:00.000Z',
    updatedAt: '2026-12-30T09:00:00.000Z',
  },
  {
    id: '00000002-0000-4000-8000-000000000000',
    label: 'Тоска',
    builtIn: false,
    elements: ['dots', 'region'],
    isRemoved: true,
    createdAt: '2026-12-30T09:00:00.000Z',
    updatedAt: '2027-01-03T09:00:00.000Z',
  },
];

/** A custom prompt, a deleted one, an edited and starred built-in one, and a disabled one. */
export const PROMPTS = [
  {
    id: '00000003-0000-4000-8000-000000000000',
    text: 'Σχεδίασε με το άλλο χέρι.',
    enabled: true,
    saved: false,
    updatedAt: '2026-12-30T09:00:00.000Z',
    builtIn: false,
    category: 'speed',
    createdAt: '2026-12-30T09:00:00.000Z',
  },
  {
    id: '00000004-0000-4000-8000-000000000000',
    enabled: true,
    saved: false,
    updatedAt: '2026-12-30T10:00:00.000Z',
    builtIn: false,
    category: 'negativeSpace',
    createdAt: '2026-12-30T09:00:00.000Z',
  },
  {
    id: '0ade6131-5061-47a8-9070-f5c06d2bed4e',
    text: 'Empieza por el rincón más lejano.',
    enabled: true,
    saved: true,
    updatedAt: '2026-12-30T10:00:00.000Z',
    builtIn: true,
  },
  {
    id: '7751ee14-7147-4ad2-8849-a96701ebf29f',
    enabled: false,
    saved: false,
    updatedAt: '2026-12-30T10:00:00.000Z',
    builtIn: true,
  },
];

/** No field has its default value. */
export const SETTINGS = {
  defaultMode: 'static',
  isTimerEnabledByDefault: true,
  paperFormat: 'letter',
  paperOrientation: 'landscape',
  paperTone: 'black',
  guideWeight: 'bold',
  hasSeenCameraSetup: true,
  journalView: 'calendar',
  theme: 'light',
  language: 'es',
  isHapticsEnabled: false,
  isReducedMotionEnabled: true,
  isHighContrastEnabled: true,
  isAppLockEnabled: true,
  reminder: { isEnabled: true, hour: 7, minute: 45, weekdays: [1, 3, 5] },
  lastExportedAt: '2027-01-01T10:00:00.000Z',
  exportOfferDismissedAt: '2027-01-02T10:00:00.000Z',
  updatedAt: '2027-01-06T20:00:00.000Z',
};
