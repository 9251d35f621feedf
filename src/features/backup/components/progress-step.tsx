import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import type { ArchiveSymbol } from './archive-illustration';
import { BackupStep } from './backup-step';

type ProgressStepProps = {
  title: string;
  symbol: ArchiveSymbol;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
};

export function ProgressStep({ title, symbol, progress, onCancel }: ProgressStepProps) {
  const { t } = useTranslation();
  // The operating system suspends the task when the screen turns off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percentage = Math.floor(progress * 100);

  return (
    <BackupStep
      title={title}
      message={t('backup.progress.message')}
      symbol={symbol}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Section
        label={t('backup.progress.label')}
        detail={t('common.percent', { value: percentage })}
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      </Section>
    </BackupStep>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { borderRadius: theme.radii.full, backgroundColor: theme.colors.border },
  fill: {
    height: theme.spacing[2],
    minWidth: theme.spacing[2],
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.accent,
  },
}));
