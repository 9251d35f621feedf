import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 176;
const MAX_WINDOW_HEIGHT_FRACTION = 0.19;

const SHEET_RECT = { x: 66, y: 6, width: 88, height: 124, rx: 4 };
const REGION_PATH = 'M98 30C108 16 134 16 140 32C146 50 134 64 118 64C98 64 90 44 98 30Z';
const STROKE_PATH =
  'M78 76C96 78 108 64 102 54C98 47 88 51 91 59C96 71 124 58 124 42C124 30 109 31 112 41C115 50 138 42 142 22';
const BOX_PATH =
  'M30 84H74Q80 84 84 90T96 96H124Q132 96 136 90T146 84H190V158Q190 172 176 172H44Q30 172 30 158Z';
const SYMBOL_PATHS = {
  upArrow: 'M110 150V120M98 131L110 119L122 131',
  downArrow: 'M110 119V149M98 138L110 150L122 138',
  checkMark: 'M95 136L106 147L126 123',
};

export type ArchiveSymbol = keyof typeof SYMBOL_PATHS;

/** Three sheets in a box that has `symbol` on its front. */
export function ArchiveIllustration({ symbol }: { symbol: ArchiveSymbol }) {
  const { colors } = useUnistyles().theme;
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(VIEW_BOX_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);
  const width = (height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT;

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <G fill={colors.paperBackground} stroke={colors.shadow}>
          <Rect {...SHEET_RECT} opacity={0.4} transform="rotate(-12 110 190) translate(0 8)" />
          <Rect {...SHEET_RECT} opacity={0.65} transform="rotate(11 110 190) translate(0 6)" />
          <Rect {...SHEET_RECT} />
        </G>
        <Path d={REGION_PATH} fill={colors.accent} fillOpacity={0.35} />
        <Path d={BOX_PATH} fill={colors.accent} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={STROKE_PATH} stroke={colors.guideStroke} strokeWidth={2} />
          <Path d={SYMBOL_PATHS[symbol]} stroke={colors.textOnAccent} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center', paddingVertical: theme.spacing[2] },
}));
