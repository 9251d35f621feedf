import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { CANVAS_COLORS } from '@/styles/canvas-colors';

const VIEW_BOX_WIDTH = 320;
const VIEW_BOX_HEIGHT = 210;
const MAX_WINDOW_HEIGHT_FRACTION = 0.26;

/** Lays a shape flat, as seen obliquely from above. */
const DESK_PLANE = 'matrix(1 0 -0.4 0.5 0 0)';
const PHONE_RECT = { x: -76, y: -38, width: 152, height: 76, rx: 14 };
const GLASS_PATH = 'M42 44L49 168A23 9 0 0 0 95 168L102 44Z';
const FIELD_OF_VIEW_PATH = 'M164 44L112 196H264L308 140Z';
const TRACED_PATH = 'M-54 22C-30 30 -8 6 -16 -12C-22 -26 -40 -16 -32 2C-24 22 0 22 12 12';
const UNTRACED_PATH = 'M12 12C28 0 30 -24 18 -24C4 -24 8 6 28 10C40 12 50 2 54 -14';

/** A phone lies across a glass, with its camera over a sheet. Its screen shows the guide. */
export function CameraSetupIllustration() {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(VIEW_BOX_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <View accessible role="img" aria-label={t('live.setup.picture')}>
      <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={FIELD_OF_VIEW_PATH} fill={colors.accent} fillOpacity={0.2} />
          <G transform={`translate(210 168) ${DESK_PLANE}`}>
            <Rect
              x={-76}
              y={-56}
              width={152}
              height={112}
              fill={colors.paperBackground}
              stroke={colors.border}
            />
            <Path d={TRACED_PATH} stroke={colors.guideStroke} strokeWidth={2.5} />
          </G>
          <G transform="translate(217 174) rotate(-38)" stroke={colors.guideStroke}>
            <Path d="M14 -4H78Q81 -4 81 0T78 4H14Z" fill={colors.accent} />
            <Path d="M0 0L14 -4V4Z" fill={colors.paperBackground} />
          </G>
          <G stroke={colors.textSecondary} strokeWidth={1.5}>
            <Path d={GLASS_PATH} fill={colors.textSecondary} fillOpacity={0.12} />
            <Ellipse cx={72} cy={164} rx={22} ry={8} strokeOpacity={0.4} />
            <Path d="M54 76L58 144" strokeOpacity={0.4} />
            <Rect
              {...PHONE_RECT}
              transform={`translate(104 38) ${DESK_PLANE}`}
              fill={colors.guideStroke}
            />
          </G>
          <G transform={`translate(104 32) ${DESK_PLANE}`}>
            <Rect
              {...PHONE_RECT}
              fill={colors.guideStroke}
              stroke={colors.textSecondary}
              strokeWidth={1.5}
            />
            <Rect x={-68} y={-30} width={136} height={60} rx={8} fill={colors.paperBackground} />
            <Path
              d={TRACED_PATH + UNTRACED_PATH}
              transform="scale(0.85)"
              stroke={CANVAS_COLORS.liveGuide.white}
              strokeWidth={3}
            />
          </G>
        </G>
      </Svg>
    </View>
  );
}
