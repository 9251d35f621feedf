import { createContext, type PropsWithChildren, use, useState } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/models/settings';
import { useServices } from '@/services/services';
import { createStores, type Stores } from './create-stores';
import type { DraftState } from './draft-store';
import type { FeelingState } from './feeling-store';
import type { JournalState } from './journal-store';
import type { OverlayState } from './overlay-store';
import type { PromptState } from './prompt-store';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [stores] = useState(() => createStores(services));
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresProvider');
  return stores;
}

export function useJournalStore<Value>(selector: (state: JournalState) => Value): Value {
  return useStore(useStores().journalStore, selector);
}

export function useDraftStore<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useStores().draftStore, selector);
}

export function useFeelingStore<Value>(selector: (state: FeelingState) => Value): Value {
  return useStore(useStores().feelingStore, selector);
}

export function usePromptStore<Value>(selector: (state: PromptState) => Value): Value {
  return useStore(useStores().promptStore, selector);
}

export function useOverlayStore<Value>(selector: (state: OverlayState) => Value): Value {
  return useStore(useStores().overlayStore, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settingsStore, (state) => state.settings[name]);
}
