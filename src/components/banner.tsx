import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Typography } from './typography';

type BannerProps = PropsWithChildren<{
  message: string;
  icon?: IconName;
  tone?: 'info' | 'error';
  maxFontSizeMultiplier?: number;
  onDismiss?(): void;
}>;

/** A message that does not block the screen. Its children are its action buttons. */
export function Banner({
  message,
  icon,
  tone = 'info',
  maxFontSizeMultiplier,
  onDismiss,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <Card style={styles.banner}>
      {icon && <Icon name={icon} color={tone === 'error' ? 'danger' : 'accentText'} />}
      <View style={styles.content}>
        <Typography
          role="alert"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.message}
        >
          {message}
        </Typography>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[1],
    borderColor: theme.colors.border,
  },
  content: { flex: 1 },
  message: { paddingVertical: theme.spacing[2] },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing[5],
    marginTop: -theme.spacing[2],
  },
  dismissButton: { marginRight: -theme.spacing[3] },
}));
