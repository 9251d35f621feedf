import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChoiceGroup } from '@/components/choice-group';
import { Section } from '@/components/section';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { GUIDE_WEIGHTS, PAPER_TONES } from '@/models/settings';
import { useSetting } from '@/store/stores';
import { ToolPanel } from '../controls/tool-panel';

export function GuideAppearanceControls() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const selectedTone = useSetting('paperTone');
  const selectedWeight = useSetting('guideWeight');

  return (
    <ToolPanel hint={t('live.appearance.hint')} finishLabel={t('live.appearance.finish')}>
      <View style={styles.choices}>
        <Section label={t('live.appearance.paper')}>
          <ChoiceGroup
            accessibilityLabel={t('live.appearance.paper')}
            options={PAPER_TONES.map((value) => ({
              value,
              label: t(`live.appearance.tones.${value}`),
            }))}
            selectedValue={selectedTone}
            onSelect={(paperTone) => updateSettings({ paperTone })}
          />
        </Section>
        <Section label={t('live.appearance.weight')}>
          <ChoiceGroup
            accessibilityLabel={t('live.appearance.weight')}
            options={GUIDE_WEIGHTS.map((value) => ({
              value,
              label: t(`live.appearance.weights.${value}`),
            }))}
            selectedValue={selectedWeight}
            onSelect={(guideWeight) => updateSettings({ guideWeight })}
          />
        </Section>
      </View>
    </ToolPanel>
  );
}

const styles = StyleSheet.create((theme) => ({
  choices: { gap: theme.spacing[2], paddingVertical: theme.spacing[2] },
}));
