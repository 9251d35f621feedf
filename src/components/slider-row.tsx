import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Slider } from './slider';
import { Typography } from './typography';

const MAX_FONT_SCALE = 1.3;
/** At the default text size, in points. Equal widths line up the tracks of adjacent rows. */
const LABEL_WIDTH_PT = 68;
const VALUE_WIDTH_PT = 42;
const TEXT_PROPS = {
  'aria-hidden': true,
  variant: 'label',
  color: 'textSecondary',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

type SliderRowProps = ComponentProps<typeof Slider> & { label: string; isValueShown?: boolean };

export function SliderRow({ label, isValueShown = true, ...sliderProps }: SliderRowProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View style={styles.row}>
      <Typography {...TEXT_PROPS} style={{ minWidth: LABEL_WIDTH_PT * fontScale }}>
        {label}
      </Typography>
      <View style={styles.slider}>
        <Slider {...sliderProps} />
      </View>
      {isValueShown && (
        <Typography
          {...TEXT_PROPS}
          style={{ minWidth: VALUE_WIDTH_PT * fontScale, textAlign: 'right' }}
        >
          {sliderProps.valueText}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[1] },
  slider: { flex: 1 },
}));
