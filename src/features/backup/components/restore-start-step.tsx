import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Typography } from '@/components/typography';
import type { TaskFailure } from '../hooks/use-backup-task';
import { BackupStep } from './backup-step';

const RULES = [
  { name: 'preview', icon: 'eye-outline' },
  { name: 'noDeletion', icon: 'layers-outline' },
  { name: 'newerVersion', icon: 'time-outline' },
] as const;

type RestoreStartStepProps = { failure: TaskFailure | null; onChooseFile(): void };

export function RestoreStartStep({ failure, onChooseFile }: RestoreStartStepProps) {
  const { t } = useTranslation();

  return (
    <BackupStep
      title={t('backup.restore.title')}
      message={t('backup.restore.message')}
      symbol="downArrow"
      failure={failure}
      footer={<Button label={t('backup.restore.choose')} onPress={onChooseFile} />}
    >
      <Card style={styles.rules}>
        {RULES.map(({ name, icon }) => (
          <View key={name} style={styles.rule}>
            <Icon name={icon} color="accentText" />
            <Typography>{t(`backup.restore.rules.${name}`)}</Typography>
          </View>
        ))}
      </Card>
    </BackupStep>
  );
}

const styles = StyleSheet.create((theme) => ({
  rules: { gap: theme.spacing[4] },
  rule: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
}));
