import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { MessageScreen } from '@/components/message-screen';
import { useAndroidBack } from '@/hooks/use-android-back';
import type { LockStore } from './lock-store';

export function LockScreen({ lockStore }: { lockStore: LockStore }) {
  const { t } = useTranslation();
  const { appStatus, promptStatus, requestUnlock } = useStore(lockStore);
  const promptMessage = t('appLock.prompt');
  const shouldPrompt = promptStatus === 'pending' && appStatus === 'active';

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (shouldPrompt) requestUnlock(promptMessage);
  }, [shouldPrompt, requestUnlock, promptMessage]);
  // Without this, the back button would navigate the hidden screens.
  useAndroidBack(true, BackHandler.exitApp);

  return (
    <MessageScreen
      icon="lock-closed-outline"
      title={t('appLock.title')}
      message={promptStatus === 'failed' ? t('appLock.failed') : t('appLock.message')}
    >
      <Button label={t('appLock.unlock')} onPress={() => requestUnlock(promptMessage)} />
    </MessageScreen>
  );
}
