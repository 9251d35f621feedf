import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { Settings } from '@/models/settings';
import type { Clock } from '@/services/clock';

type SettingsState = {
  settings: Settings;
  /** Throws when the write fails, and then changes nothing. */
  updateSettings(changes: Partial<Settings>): void;
};

export function createSettingsStore(database: Database, clock: Clock) {
  return createStore<SettingsState>()((set, get) => ({
    settings: database.settings.readSettings(),

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes, updatedAt: clock.getTimestamp() };
      database.settings.writeSettings(settings);
      set({ settings });
    },
  }));
}
