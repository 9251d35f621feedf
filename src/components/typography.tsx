import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/themes';
import type { TEXT_STYLES } from '@/styles/tokens';

type TextVariant = keyof typeof TEXT_STYLES;

/** Large type grows less than body text, as the system's does, so that long words fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  subheading: 1.7,
};

type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  ref?: Ref<Text>;
};

export function Typography({
  variant = 'callout',
  color = 'textPrimary',
  isBold = false,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text(variant, color),
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...theme.text[variant],
    color: theme.colors[color],
    flexShrink: 1,
    maxWidth: '100%',
  }),
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
}));
