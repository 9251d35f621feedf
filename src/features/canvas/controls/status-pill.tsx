import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '@/components/icon';
import { Typography } from '@/components/typography';

type StatusPillProps = { icon: IconName; label: string; accessibilityLabel?: string };

export function StatusPill({ icon, label, accessibilityLabel = label }: StatusPillProps) {
  return (
    <View accessible role="status" aria-label={accessibilityLabel} style={styles.pill}>
      <Icon name={icon} size={16} color="accentText" />
      <Typography variant="caption" numberOfLines={1} adjustsFontSizeToFit>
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
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
}));
