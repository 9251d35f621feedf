import Svg from 'react-native-svg';
import type { GuidePath } from '@/lib/guide/guide-paths';
import type { ElementType } from '@/models/guide';
import { GuidePathView } from '../guide-view';

const SAMPLE_WIDTH = 80;
const SAMPLE_HEIGHT = 48;

type SamplePath = Pick<GuidePath, 'kind' | 'pathData' | 'strokeWidth'>;

function createStroke(pathData: string, strokeWidth = 1.6): SamplePath {
  return { kind: 'stroke', pathData, strokeWidth };
}

function createRegion(pathData: string): SamplePath {
  return { kind: 'region', pathData, strokeWidth: 0 };
}

const SAMPLE_PATHS: Record<ElementType, SamplePath[]> = {
  line: [createStroke('M14 38L32 10M22 39L46 11M31 40L59 15M41 40L68 23')],
  loop: [
    createStroke(
      'M9 35C20 39 29 29 27 21C25 14 17 17 19 25C22 40 46 37 46 19C46 9 34 10 36 22C39 41 67 37 66 16C65 5 52 7 54 20C56 31 65 35 72 32',
    ),
  ],
  wave: [createStroke('M9 20Q17 7 25 18T41 18T57 18T71 15M9 33Q17 20 25 31T41 31T57 31T71 28')],
  // A stroke of almost no length with round caps is a dot.
  dots: [
    createStroke('M14 35h.1M23 27h.1M28 37h.1M34 17h.1', 3),
    createStroke('M38 29h.1M48 37h.1M47 13h.1', 4.5),
    createStroke('M53 25h.1M65 15h.1M66 31h.1', 6),
  ],
  region: [
    createRegion('M12 27C10 14 26 7 38 11C51 15 52 31 42 37C31 43 14 39 12 27Z'),
    createRegion('M34 28C33 17 46 12 57 14C70 17 72 31 63 37C53 43 35 39 34 28Z'),
  ],
  openPath: [
    createStroke('M11 37C9 17 24 7 32 15C39 22 28 33 39 37C52 41 48 17 59 12C66 9 72 16 69 25'),
  ],
};

/** A small drawing of an element type. It is decorative, and needs paper behind it. */
export function ElementSample({ elementType }: { elementType: ElementType }) {
  return (
    <Svg width="100%" height={SAMPLE_HEIGHT} viewBox={`0 0 ${SAMPLE_WIDTH} ${SAMPLE_HEIGHT}`}>
      {SAMPLE_PATHS[elementType].map((path) => (
        <GuidePathView
          key={path.pathData}
          path={{ ...path, key: path.pathData, elementIndex: 0 }}
        />
      ))}
    </Svg>
  );
}
