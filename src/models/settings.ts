import { z } from 'zod';
import { timestampSchema } from './fields';
import { CANVAS_MODES } from './layer';
import { PAPER_FORMATS, PAPER_ORIENTATIONS } from './paper';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'es'] as const;
export const PAPER_TONES = ['white', 'toned', 'black'] as const;
export const GUIDE_WEIGHTS = ['fine', 'regular', 'bold'] as const;

export const settingsSchema = z.object({
  defaultMode: z.enum(CANVAS_MODES),
  isTimerEnabledByDefault: z.boolean(),
  paperFormat: z.enum(PAPER_FORMATS),
  paperOrientation: z.enum(PAPER_ORIENTATIONS),
  /** Selects the colour of the guide in Live mode. */
  paperTone: z.enum(PAPER_TONES),
  guideWeight: z.enum(GUIDE_WEIGHTS),
  hasSeenCameraSetup: z.boolean(),
  journalView: z.enum(['list', 'calendar']),
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  isHapticsEnabled: z.boolean(),
  /** The system's setting applies as well. */
  isReducedMotionEnabled: z.boolean(),
  /** The system's setting applies as well. */
  isHighContrastEnabled: z.boolean(),
  isAppLockEnabled: z.boolean(),
  reminder: z.object({
    isEnabled: z.boolean(),
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
    /** 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
  }),
  lastExportedAt: timestampSchema.optional(),
  exportOfferDismissedAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultMode: 'live',
  isTimerEnabledByDefault: false,
  paperFormat: 'aSeries',
  paperOrientation: 'portrait',
  paperTone: 'white',
  guideWeight: 'regular',
  hasSeenCameraSetup: false,
  journalView: 'list',
  theme: 'system',
  language: 'system',
  isHapticsEnabled: true,
  isReducedMotionEnabled: false,
  isHighContrastEnabled: false,
  isAppLockEnabled: false,
  reminder: { isEnabled: false, hour: 20, minute: 0, weekdays: [0, 1, 2, 3, 4, 5, 6] },
  updatedAt: new Date(0).toISOString(),
};
