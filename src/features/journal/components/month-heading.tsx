import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';
import type { LayerEntry } from '@/db/keys';
import { useDateFormat } from '@/hooks/use-date-format';
import { getLocalDate } from '@/lib/local-date';

export function MonthHeading({ entry }: { entry: LayerEntry }) {
  const { formatDate } = useDateFormat();

  return (
    <Typography role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {formatDate(getLocalDate(entry), 'monthYear')}
    </Typography>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingTop: theme.spacing[3] },
}));
