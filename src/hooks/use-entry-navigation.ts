import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Layer } from '@/models/layer';
import type { RootStackParamList } from '@/navigation/types';
import { useStores } from '@/store/stores';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns the screens of a draft's current step, preceded by the one that Back returns to. */
function getStepRoutes({ id: layerId, draftStep }: Layer): StackRoute[] {
  const params = { layerId };
  if (draftStep === 'guideSetup') {
    return [
      { name: 'CheckIn', params },
      { name: 'GuideSetup', params },
    ];
  }
  const canvasRoute: StackRoute = { name: 'Canvas', params };
  return draftStep === 'canvas' ? [canvasRoute] : [canvasRoute, { name: 'Reflection', params }];
}

/** The navigation actions of the four-step entry flow that reset the stack. */
export function useEntryNavigation() {
  const { t } = useTranslation();
  const rootNavigation = use(NavigationContainerRefContext);
  const { draftStore, journalStore, overlayStore } = useStores();

  return useMemo(() => {
    /** Replaces the stack above the tabs, which keep their state, and selects the Journal tab. */
    function resetStack(routes: StackRoute[]): void {
      const rootState = rootNavigation?.getRootState();
      if (!rootNavigation || !rootState) throw new Error('the root navigator is not mounted');
      const tabsRoute = { ...rootState.routes[0], params: { screen: 'Journal' } };
      rootNavigation.dispatch(
        CommonActions.reset({ ...rootState, index: routes.length, routes: [tabsRoute, ...routes] }),
      );
    }

    function getPageRoutes(pageId: string): StackRoute[] {
      const layers = journalStore.getState().readPageLayers(pageId);
      const hasCompleteLayer = layers.some((layer) => layer.status === 'complete');
      return hasCompleteLayer ? [{ name: 'PageDetail', params: { pageId } }] : [];
    }

    /** Opens a draft at its `draftStep`. */
    function showDraft(layerId: string): void {
      const draft = draftStore.getState().openDraft(layerId);
      if (draft) resetStack([...getPageRoutes(draft.page.id), ...getStepRoutes(draft.layer)]);
      else overlayStore.getState().showToast(t('common.draftUnreadable'));
    }

    /** Leaves the flow for Page Detail, or for the Journal when the page has no complete layer. */
    function exitEntry(pageId: string): void {
      resetStack(getPageRoutes(pageId));
    }

    return { showDraft, exitEntry };
  }, [rootNavigation, draftStore, journalStore, overlayStore, t]);
}
