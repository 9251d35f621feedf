import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import ReanimatedColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { parseColor } from '@/lib/parse-color';
import { INITIAL_CUSTOM_COLOR } from '@/models/swatches';
import { RADII, SIZES, SPACING } from '@/styles/tokens';
import { Button } from '../button';
import { FieldMessage } from '../field-message';
import { Section } from '../section';
import { TextBox } from '../text-box';
import { ColorCircle } from './color-circle';

const PICKER_STYLE = { gap: SPACING[3] };
const PANEL_STYLE = { height: 168, borderRadius: RADII.medium };
const HUE_SLIDER_STYLE = { borderRadius: SIZES.touchTarget / 2 };

/** A free choice of colour, by touch or by hex code. */
export function ColorMixer({ onSubmit }: { onSubmit(color: string): void }) {
  const { t } = useTranslation();
  const [hexText, setHexText] = useState(INITIAL_CUSTOM_COLOR.toUpperCase());
  const [lastValidColor, setLastValidColor] = useState(INITIAL_CUSTOM_COLOR);
  const [isErrorShown, setIsErrorShown] = useState(false);

  function changeHexText(text: string): void {
    setHexText(text);
    setLastValidColor(parseColor(text) ?? lastValidColor);
    setIsErrorShown(false);
  }

  function submitColor(): void {
    const color = parseColor(hexText);
    if (color) onSubmit(color);
    else setIsErrorShown(true);
  }

  return (
    <>
      <Section label={t('reflectionFields.colors.hex')}>
        <View style={styles.hexRow}>
          <ColorCircle color={lastValidColor} />
          <TextBox
            accessibilityLabel={t('reflectionFields.colors.hex')}
            value={hexText}
            isInvalid={isErrorShown}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={changeHexText}
            onSubmitEditing={submitColor}
            style={styles.hexInput}
          />
        </View>
        <FieldMessage
          message={isErrorShown ? t('reflectionFields.colors.invalidHex') : undefined}
        />
      </Section>
      <ReanimatedColorPicker
        value={lastValidColor}
        sliderThickness={SIZES.touchTarget}
        boundedThumb
        colorAnnouncementFormat="hex"
        onCompleteJS={({ hex }) => changeHexText(hex.toUpperCase())}
        style={PICKER_STYLE}
      >
        <Panel1
          accessibilityLabel={t('reflectionFields.colors.shade')}
          accessibilityHint={t('reflectionFields.colors.shadeHint')}
          style={PANEL_STYLE}
        />
        <HueSlider accessibilityLabel={t('reflectionFields.colors.hue')} style={HUE_SLIDER_STYLE} />
      </ReanimatedColorPicker>
      <Button label={t('reflectionFields.colors.addCustom')} onPress={submitColor} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hexRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  hexInput: { flex: 1, minWidth: 0 },
}));
