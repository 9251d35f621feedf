import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { NewPageScreen } from '@/features/check-in/new-page-screen';
import { JournalScreen } from '@/features/journal/journal-screen';
import { PromptsScreen } from '@/features/prompts/prompts-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SnapshotRecovery } from '@/features/snapshot/snapshot-recovery';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT_PT = 58;

const TAB_ICONS = {
  Journal: 'book',
  New: 'add-circle',
  Prompts: 'albums',
  Settings: 'settings',
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, text } = useUnistyles().theme;
  const insets = useSafeAreaInsets();

  return (
    <>
      <SnapshotRecovery />
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
          tabBarActiveTintColor: colors.accentText,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: text.footnote,
          tabBarStyle: {
            height: TAB_BAR_HEIGHT_PT + insets.bottom,
            borderTopWidth: 0,
            elevation: 0,
          },
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
              size={25}
              color={focused ? 'accentText' : 'textSecondary'}
            />
          ),
        })}
      >
        <Tab.Screen name="Journal" component={JournalScreen} />
        <Tab.Screen name="New" component={NewPageScreen} />
        <Tab.Screen name="Prompts" component={PromptsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}
