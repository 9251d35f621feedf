import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import { MAX_TOOLBAR_FONT_SCALE, TEXT_STYLES } from '@/styles/tokens';
import { CanvasContext, useCanvas } from '../canvas-context';
import { Drawer } from './drawer';
import { PromptBrowser } from './prompt-browser';
import { useCurrentPrompt } from './use-current-prompt';

/** A shorter window, at the default text size, has room for only one line of the prompt. */
const TWO_LINE_MIN_WINDOW_HEIGHT_PT = 700;

/** The current prompt, as a row of the control card that opens the drawer. */
export function PromptRow() {
  const { t } = useTranslation();
  const canvas = useCanvas();
  const isScreenFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const { prompt, emptyReason } = useCurrentPrompt();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const text = prompt?.text ?? t(`prompts.empty.${emptyReason}.title`);
  const lineCount = height / fontScale < TWO_LINE_MIN_WINDOW_HEIGHT_PT ? 1 : 2;
  // The row has the same height for every prompt, so that a new one never resizes the guide.
  const textHeight =
    (TEXT_STYLES.label.lineHeight + lineCount * TEXT_STYLES.callout.lineHeight) *
    Math.min(fontScale, MAX_TOOLBAR_FONT_SCALE);

  return (
    <View style={styles.container}>
      <SpringPressable
        aria-label={t('prompts.drawer.open', { text })}
        onPress={() => setIsDrawerOpen(true)}
        style={styles.row}
      >
        <View style={styles.text(textHeight)}>
          <Typography
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          >
            {prompt ? t(`prompts.groups.${prompt.category}`) : t('common.tabs.Prompts')}
          </Typography>
          <Typography
            color={prompt ? 'textPrimary' : 'textSecondary'}
            numberOfLines={lineCount}
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          >
            {text}
          </Typography>
        </View>
        <Icon name="chevron-up" size={20} />
      </SpringPressable>
      {isDrawerOpen && isScreenFocused && (
        <Drawer title={t('prompts.drawer.title')} onClose={() => setIsDrawerOpen(false)}>
          <CanvasContext value={canvas}>
            <PromptBrowser />
          </CanvasContext>
        </Drawer>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    marginHorizontal: theme.spacing[3],
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    minHeight: theme.sizes.canvasTouchTarget,
    paddingVertical: theme.spacing[2],
  },
  text: (minHeight: number) => ({ flex: 1, justifyContent: 'center', minHeight }),
}));
