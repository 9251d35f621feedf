import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';

type ActionButtonProps = { icon: IconName; label: string; onPress(): void };

export function ActionButton({ icon, label, onPress }: ActionButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      containerStyle={styles.container}
      style={styles.button}
    >
      <Icon name={icon} size={24} color="accentText" />
      <Typography variant="caption" color="accentText" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexGrow: 1, minWidth: theme.sizes.touchTarget },
  button: { alignItems: 'center', gap: theme.spacing[1], padding: theme.spacing[1] },
}));
