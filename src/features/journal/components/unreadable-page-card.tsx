import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import type { LayerEntry } from '@/db/keys';
import { useDateFormat } from '@/hooks/use-date-format';

export function UnreadablePageCard({ entry, onPress }: { entry: LayerEntry; onPress(): void }) {
  const { t } = useTranslation();
  const dateText = useDateFormat().formatRecordDate(entry);
  const title = t('journal.unreadablePage.title');

  return (
    <SpringPressable aria-label={`${title}, ${dateText}`} onPress={onPress}>
      <Card style={styles.card}>
        <Icon name="alert-circle-outline" size={28} color="textSecondary" />
        <View style={styles.text}>
          <Typography variant="label" color="textSecondary">
            {dateText}
          </Typography>
          <Typography isBold>{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {t('journal.unreadablePage.message')}
          </Typography>
        </View>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[4] },
  text: { flex: 1, gap: theme.spacing[1] },
}));
