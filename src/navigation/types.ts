import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Journal: undefined;
  New: undefined;
  Prompts: undefined;
  Settings: undefined;
};

/** Routes carry ids, never records. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Adds a layer to `pageId`, or edits the check-in of the open draft `layerId`. */
  CheckIn: { pageId: string } | { layerId: string };
  GuideSetup: { layerId: string };
  Canvas: { layerId: string };
  Reflection: { layerId: string };
  PageDetail: { pageId: string };
  Crop: { layerId: string; photoUri: string };
  PageViewer: { pageId: string };
  EditLayer: { layerId: string };
  Replay: { layerId: string };
  Compare: { pageId: string };
  Export: undefined;
  Restore: undefined;
  Privacy: undefined;
  Reminders: undefined;
  About: undefined;
  Licenses: undefined;
  Welcome: undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<keyof RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
