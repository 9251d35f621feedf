import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

const VIEW_BOX_WIDTH = 260;
const VIEW_BOX_HEIGHT = 230;
const MAX_WINDOW_HEIGHT_FRACTION = 0.28;

const SHEET_RECT = { x: 65, y: 22, width: 130, height: 184, rx: 4 };
const REGION_PATH = 'M104 72C118 50 156 48 168 72C180 98 164 126 138 128C108 130 90 96 104 72Z';
const TRACED_PATH =
  'M82 180C104 182 122 164 116 150C111 139 96 144 100 156C106 172 142 154 142 128C142 110 120 110 122 125C124 138 146 134 156 118';
const UNTRACED_PATH = 'M156 118C166 102 164 82 152 82C140 82 140 100 154 97C168 94 178 72 176 48';

/** Three fanned sheets. On the top one, a pencil is partway along a dotted guide. */
export function PaperStackIllustration() {
  const { colors } = useUnistyles().theme;
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(VIEW_BOX_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);
  const width = (height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT;

  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <G fill={colors.paperBackground} stroke={colors.shadow}>
          <Rect {...SHEET_RECT} opacity={0.35} transform="rotate(-14 130 210)" />
          <Rect {...SHEET_RECT} opacity={0.6} transform="rotate(10 130 210)" />
          <Rect {...SHEET_RECT} />
        </G>
        <Path d={REGION_PATH} fill={colors.accent} fillOpacity={0.35} />
        <G fill="none" stroke={colors.guideStroke} strokeWidth={2} strokeLinecap="round">
          <Path d={TRACED_PATH} />
          <Path d={UNTRACED_PATH} strokeDasharray="0.1 5" strokeOpacity={0.6} />
        </G>
        <G fill={colors.guideStroke}>
          <Circle cx={84} cy={62} r={2.6} />
          <Circle cx={93} cy={48} r={2} />
          <Circle cx={106} cy={41} r={1.4} />
        </G>
        <G
          transform="translate(156 118) rotate(42)"
          stroke={colors.guideStroke}
          strokeLinejoin="round"
        >
          <Path d="M18 -5H98Q102 -5 102 0T98 5H18Z" fill={colors.accent} />
          <Path d="M0 0L18 -5V5Z" fill={colors.paperBackground} />
          <Path d="M0 0L7 -2V2Z" fill={colors.guideStroke} />
        </G>
      </Svg>
    </View>
  );
}
