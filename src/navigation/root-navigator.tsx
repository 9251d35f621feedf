import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OverlayHost } from '@/components/overlay-host';
import { CanvasScreen } from '@/features/canvas/canvas-screen';
import { CheckInScreen } from '@/features/check-in/check-in-screen';
import { GuideSetupScreen } from '@/features/guide-setup/guide-setup-screen';
import { PageDetailScreen } from '@/features/page-detail/page-detail-screen';
import { ReflectionScreen } from '@/features/reflection/reflection-screen';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { useOverlayStore } from '@/store/stores';
import { TabNavigator } from './tab-navigator';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useIsMotionReduced();
  const recordTransition = useOverlayStore((state) => state.recordTransition);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator
          screenListeners={{ focus: recordTransition }}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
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
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
