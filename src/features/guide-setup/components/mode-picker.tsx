import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ModeChoices, type ModeChoicesProps } from '@/components/mode-choices';
import { Typography } from '@/components/typography';

export function ModePicker({ mode, onSelect }: ModeChoicesProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <ModeChoices mode={mode} onSelect={onSelect} />
      <Typography variant="caption" color="textSecondary" isCentered>
        {t(`guideSetup.modeDescriptions.${mode}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing[2] },
}));
