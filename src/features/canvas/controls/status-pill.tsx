import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '@/components/icon';
import { Typography } from '@/components/typography';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { MAX_TOOLBAR_FONT_SCALE } from '@/styles/tokens';

type StatusPillProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isMultiline?: boolean;
};

export function StatusPill({
  icon,
  label,
  accessibilityLabel = label,
  isMultiline = false,
}: StatusPillProps) {
  const { isCompactWidth } = useCompactLayout();

  return (
    <View accessible role="status" aria-label={accessibilityLabel} style={styles.pill}>
      {!isCompactWidth && <Icon name={icon} size={16} color="accentText" />}
      <Typography
        variant="caption"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        numberOfLines={isMultiline ? undefined : 1}
        adjustsFontSizeToFit={!isMultiline}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: theme.spacing[10],
    paddingHorizontal: theme.spacing[3],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.radii.large,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
}));
