import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';

export function ResumeBadge() {
  const { t } = useTranslation();

  return (
    <View style={styles.badge}>
      <Typography variant="caption" color="textOnAccent" isBold>
        {t('journal.resume')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    paddingHorizontal: theme.spacing[3],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.accent,
  },
}));
