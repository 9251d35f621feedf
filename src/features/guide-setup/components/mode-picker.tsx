import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChoiceGroup } from '@/components/choice-group';
import { Typography } from '@/components/typography';
import { CANVAS_MODES, type CanvasMode } from '@/models/layer';

const MODE_ICONS = { live: 'camera-outline', static: 'document-outline' } as const;

type ModePickerProps = { mode: CanvasMode; onSelect(mode: CanvasMode): void };

export function ModePicker({ mode, onSelect }: ModePickerProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <ChoiceGroup
        accessibilityLabel={t('guideSetup.mode')}
        options={CANVAS_MODES.map((value) => ({
          value,
          label: t(`entry.modes.${value}`),
          icon: MODE_ICONS[value],
        }))}
        selectedValue={mode}
        columnCount={2}
        onSelect={onSelect}
      />
      <Typography variant="caption" color="textSecondary" isCentered>
        {t(`guideSetup.modeDescriptions.${mode}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing[2] },
}));
