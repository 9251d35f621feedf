import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react';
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
const RecreateStoresContext = createContext<((toastMessage: string) => void) | null>(null);

function StoresInstance({ toastMessage, children }: PropsWithChildren<{ toastMessage?: string }>) {
  const services = useServices();
  const [stores] = useState(() => {
    const newStores = createStores(services);
    if (toastMessage) newStores.overlayStore.getState().showToast(toastMessage);
    return newStores;
  });
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function StoresProvider({ children }: PropsWithChildren) {
  const [instance, setInstance] = useState<{ key: number; toastMessage?: string }>({ key: 0 });
  const recreateStores = useCallback(
    (toastMessage: string) => setInstance(({ key }) => ({ key: key + 1, toastMessage })),
    [],
  );

  return (
    <RecreateStoresContext value={recreateStores}>
      <StoresInstance key={instance.key} toastMessage={instance.toastMessage}>
        {children}
      </StoresInstance>
    </RecreateStoresContext>
  );
}

/** Returns a function that discards every store and screen, as a relaunch does, then shows a toast. */
export function useRecreateStores() {
  const recreateStores = use(RecreateStoresContext);
  if (!recreateStores) throw new Error('useRecreateStores must be called inside StoresProvider');
  return recreateStores;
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
