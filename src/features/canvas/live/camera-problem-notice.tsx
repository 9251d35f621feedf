import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/services/services';
import { useSessionStore } from '../canvas-context';
import type { CameraProblem } from './use-camera-status';

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

const TEXT_KEYS = {
  denied: {
    title: 'cameraPermission.title',
    message: 'cameraPermission.explanation',
    action: 'live.allowCamera',
  },
  blocked: {
    title: 'cameraPermission.title',
    message: 'cameraPermission.blocked',
    action: 'common.openSystemSettings',
  },
  failed: {
    title: 'live.cameraFailed.title',
    message: 'live.cameraFailed.message',
    action: 'live.cameraFailed.action',
  },
} as const;

type CameraProblemNoticeProps = { problem: CameraProblem; onRetry(): void };

export function CameraProblemNotice({ problem, onRetry }: CameraProblemNoticeProps) {
  const { t } = useTranslation();
  const { appState } = useServices();
  const setMode = useSessionStore((state) => state.setMode);
  const textKeys = TEXT_KEYS[problem];
  useAnnouncement(t(textKeys.title));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={SCROLL_CONTENT_STYLE}>
      <View style={styles.content}>
        <EmptyState title={t(textKeys.title)} message={t(textKeys.message)}>
          <Button
            variant="secondary"
            label={t('cameraPermission.useStatic')}
            onPress={() => setMode('static')}
          />
          <Button
            variant="link"
            label={t(textKeys.action)}
            onPress={problem === 'blocked' ? appState.openSystemSettings : onRetry}
          />
        </EmptyState>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1, paddingHorizontal: theme.sizes.screenMargin },
}));
