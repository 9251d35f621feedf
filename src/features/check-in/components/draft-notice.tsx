import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Typography } from '@/components/typography';
import type { CheckInForm } from '../hooks/use-check-in-form';
import { DiscardTextSheet } from './discard-text-sheet';

/** Says that Continue changes an existing draft, and offers an empty form instead. */
export function DraftNotice({ form }: { form: CheckInForm }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.notice}>
      <Typography variant="caption" color="textSecondary">
        {t('checkIn.editingDraft')}
      </Typography>
      <Button
        variant="link"
        label={t('checkIn.startAnother')}
        onPress={form.hasUnsavedText ? () => setIsConfirming(true) : form.resetForm}
      />
      <DiscardTextSheet
        isOpen={isConfirming}
        onConfirm={form.resetForm}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing[3],
  },
}));
