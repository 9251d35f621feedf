import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '@/services/services';
import { DURATIONS_MS } from '@/styles/tokens';
import { IconButton } from './icon-button';
import { Typography } from './typography';

/** VoiceOver ignores a view that is still transparent or off screen while its panel opens. */
const FOCUS_DELAY_MS = DURATIONS_MS.long;

type PanelHeaderProps = { title: string; isCovered: boolean; onClose(): void };

/** The title of a sheet or drawer, which takes screen reader focus when it becomes the top panel. */
export function PanelHeader({ title, isCovered, onClose }: PanelHeaderProps) {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    if (isCovered) return;
    const timeoutId = setTimeout(() => {
      if (titleRef.current) accessibility.focusView(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isCovered, accessibility]);

  return (
    <View style={styles.header}>
      <Typography ref={titleRef} role="heading" variant="heading">
        {title}
      </Typography>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: theme.sizes.screenMargin,
    paddingRight: theme.spacing[3],
  },
}));
