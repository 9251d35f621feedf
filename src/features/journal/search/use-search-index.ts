import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Database } from '@/db/database';
import { useDateFormat } from '@/hooks/use-date-format';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import type { Clock } from '@/services/clock';
import { useServices } from '@/services/services';
import { useStores } from '@/store/stores';
import { createSearchStore, type SearchStore } from './search-store';

/** A store listens to its database permanently, so it has the same lifetime. */
const storesByDatabase = new WeakMap<Database, SearchStore>();

function getSearchStore(database: Database, clock: Clock): SearchStore {
  const store = storesByDatabase.get(database) ?? createSearchStore(database, clock);
  storesByDatabase.set(database, store);
  return store;
}

/** Keeps the index current while `isNeeded` and the screen is focused, so it never slows another. */
export function useSearchIndex(isNeeded: boolean) {
  const { language } = useTranslation().i18n;
  const { formatDefaultTitle } = useDateFormat();
  const { getMaterialLabel } = useEntryLabels();
  const store = getSearchStore(useStores().database, useServices().clock);
  const { index, progress, startIndexing } = useStore(store);

  useFocusEffect(
    useCallback(() => {
      if (isNeeded) return startIndexing({ language, formatDefaultTitle, getMaterialLabel });
    }, [isNeeded, startIndexing, language, formatDefaultTitle, getMaterialLabel]),
  );

  return { index, indexProgress: progress };
}
