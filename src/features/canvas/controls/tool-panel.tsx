import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useControlsStore } from '../canvas-context';
import { ToolButton, ToolRow } from './tool-button';

/** Taller content scrolls, so that large text leaves room for the stage. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.32;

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
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  useAnnouncement(hint);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0, maxHeight }}>
        <View style={styles.content}>
          <Typography variant="caption" style={styles.hint}>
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
