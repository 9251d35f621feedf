import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Typography } from '@/components/typography';
import { useDateTimeFormat } from '../hooks/use-date-time-format';
import type { Omission } from '../utils/omission';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 50;

function getOmissionKey({ kind, path, origin }: Omission): string {
  return `${kind}/${path}/${origin?.createdAt}`;
}

function OmissionRow({ omission: { kind, path, origin } }: { omission: Omission }) {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();

  return (
    <View accessible style={styles.row}>
      <Icon name="alert-circle-outline" color="danger" />
      <View style={styles.text}>
        <Typography>{t(`backup.omissions.kinds.${kind}`)}</Typography>
        <Typography variant="caption" color="textSecondary">
          {origin ? formatDateTime(origin.createdAt, origin.utcOffsetMinutes) : path}
          {origin?.title !== undefined && ` · ${origin.title}`}
        </Typography>
      </View>
    </View>
  );
}

/** Names each thing that an export or a restore leaves out. */
export function OmissionList({ omissions }: { omissions: readonly Omission[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (omissions.length === 0) return null;

  return (
    <Section
      label={t('backup.omissions.label')}
      detail={t('backup.summary.number', { value: omissions.length })}
    >
      <RowGroup>
        {omissions.slice(0, rowCount).map((omission) => (
          <OmissionRow key={getOmissionKey(omission)} omission={omission} />
        ))}
        {rowCount < omissions.length && (
          <Button
            variant="link"
            label={t('backup.omissions.showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
  },
  text: { flex: 1 },
}));
