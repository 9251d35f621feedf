import type { CheckIn, Reflection } from '@/models/layer';

/** The inputs of the guide generator that belong to a layer. */
export type SampleGuideInput = Pick<CheckIn, 'feelingsBefore' | 'intensityBefore' | 'intention'> & {
  seed: number;
};

export type SampleLayer = SampleGuideInput &
  Partial<CheckIn & Reflection> & {
    daysAgo: number;
    /** The local hour of the day. */
    hour: number;
    isDraft?: boolean;
    stackOpacity?: number;
  };

export type SamplePage = {
  title?: string;
  paperAspect: number;
  /** Oldest first. */
  layers: SampleLayer[];
};
