import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { OverlayHost } from '@/components/overlay-host';
import { AboutScreen } from '@/features/about/about-screen';
import { LicensesScreen } from '@/features/about/licenses-screen';
import { ExportScreen } from '@/features/backup/export-screen';
import { RestoreScreen } from '@/features/backup/restore-screen';
import { CanvasScreen } from '@/features/canvas/canvas-screen';
import { CheckInScreen } from '@/features/check-in/check-in-screen';
import { CompareScreen } from '@/features/compare/compare-screen';
import { EditLayerScreen } from '@/features/edit-layer/edit-layer-screen';
import { GuideSetupScreen } from '@/features/guide-setup/guide-setup-screen';
import { WelcomeScreen } from '@/features/onboarding/welcome-screen';
import { PageDetailScreen } from '@/features/page-detail/page-detail-screen';
import { PageViewerScreen } from '@/features/page-detail/page-viewer-screen';
import { ReflectionScreen } from '@/features/reflection/reflection-screen';
import { ReminderEffects } from '@/features/reminders/reminder-effects';
import { RemindersScreen } from '@/features/reminders/reminders-screen';
import { ReplayScreen } from '@/features/replay/replay-screen';
import { PrivacyScreen } from '@/features/settings/privacy-screen';
import { CropScreen } from '@/features/snapshot/crop-screen';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { useOverlayStore } from '@/store/stores';
import { TabNavigator } from './tab-navigator';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useIsMotionReduced();
  const recordTransition = useOverlayStore((state) => state.recordTransition);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      {isReady && <ReminderEffects />}
      <OverlayHost>
        <Stack.Navigator
          screenListeners={{ focus: recordTransition }}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            // By default, iOS 26 goes back on a swipe anywhere, which competes with sliders and handles.
            fullScreenGestureEnabled: false,
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="GuideSetup" component={GuideSetupScreen} />
          <Stack.Screen
            name="Canvas"
            component={CanvasScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Reflection" component={ReflectionScreen} />
          <Stack.Screen name="PageDetail" component={PageDetailScreen} />
          <Stack.Screen name="Crop" component={CropScreen} />
          <Stack.Screen name="PageViewer" component={PageViewerScreen} />
          <Stack.Screen name="EditLayer" component={EditLayerScreen} />
          <Stack.Screen name="Replay" component={ReplayScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
