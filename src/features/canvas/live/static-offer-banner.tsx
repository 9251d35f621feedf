import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { MAX_TOOLBAR_FONT_SCALE } from '@/styles/tokens';
import { useControlsStore, useLiveStore, useSessionStore } from '../canvas-context';

const LOST_TIMEOUT_MS = 3000;

/** Offers Static once the sheet has been lost for `LOST_TIMEOUT_MS` without a break. */
export function StaticOfferBanner() {
  const { t } = useTranslation();
  const setMode = useSessionStore((state) => state.setMode);
  const isLost = useLiveStore((state) => state.status === 'lost');
  const isDismissed = useLiveStore((state) => state.isStaticOfferDismissed);
  const dismissStaticOffer = useLiveStore((state) => state.dismissStaticOffer);
  const panel = useControlsStore((state) => state.panel);
  const openPanel = useControlsStore((state) => state.openPanel);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isLost) return;
    const timeoutId = setTimeout(() => setHasTimedOut(true), LOST_TIMEOUT_MS);
    return () => {
      clearTimeout(timeoutId);
      setHasTimedOut(false);
    };
  }, [isLost]);

  // Folded controls ignore touches, and the banner would cover the handles of other panels.
  if (!hasTimedOut || isDismissed || panel !== 'drawing') return null;

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.container}>
      <Banner
        message={t('live.staticOffer.message')}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        onDismiss={dismissStaticOffer}
      >
        <Button
          variant="link"
          label={t('live.staticOffer.action')}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          onPress={() => setMode('static')}
        />
        <Button
          variant="link"
          label={t('live.staticOffer.setCorners')}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          onPress={() => openPanel('corners')}
        />
      </Banner>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    position: 'absolute',
    left: theme.spacing[2],
    right: theme.spacing[2],
    bottom: 0,
    maxHeight: '100%',
  },
}));
