import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { clampNumber } from '@/lib/geometry/number';
import { MAX_TOOLBAR_FONT_SCALE } from '@/styles/tokens';
import { useControlsStore } from '../canvas-context';
import { ToolButton, ToolRow } from './tool-button';

/** The part of the window that the header, the tool row and a usable stage need. */
const RESERVED_HEIGHT_PT = 452;
/** Taller content scrolls. The minimum shows a hint, one slider and part of the next. */
const CONTENT_HEIGHT_RANGE_PT = { minimum: 116, maximum: 270 };

type ToolPanelProps = PropsWithChildren<{
  hint: string;
  /** `ToolButton`s, to which Finish is added. */
  tools?: ReactNode;
  /** The accessibility label of Finish. */
  finishLabel: string;
}>;

/** Replaces the drawing controls during one task, so that the whole stage stays in view. */
export function ToolPanel({ hint, tools, finishLabel, children }: ToolPanelProps) {
  const { t } = useTranslation();
  const closePanel = useControlsStore((state) => state.closePanel);
  const maxHeight = clampNumber(
    useWindowDimensions().height - RESERVED_HEIGHT_PT,
    CONTENT_HEIGHT_RANGE_PT.minimum,
    CONTENT_HEIGHT_RANGE_PT.maximum,
  );
  useAnnouncement(hint);

  return (
    <>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{ flexGrow: 0, maxHeight }}
      >
        <View style={styles.content}>
          <Typography
            variant="caption"
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            style={styles.hint}
          >
            {hint}
          </Typography>
          {children}
        </View>
      </ScrollView>
      <ToolRow>
        {tools}
        <ToolButton
          icon="checkmark-circle"
          label={t('canvas.position.labels.close')}
          accessibilityLabel={finishLabel}
          isAccented
          onPress={closePanel}
        />
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingHorizontal: theme.spacing[3] },
  hint: { paddingTop: theme.spacing[2], paddingBottom: theme.spacing[1] },
}));
