import { getPaperAspect } from '@/models/paper';
import type { SamplePage } from './sample-page';
import { COLORS } from './vocabulary';

const PORTRAIT_ASPECT = getPaperAspect('aSeries', 'portrait');

/** The newest pages of every sample journal, newest first. Screenshots show these. */
export const FEATURED_PAGES: SamplePage[] = [
  {
    paperAspect: PORTRAIT_ASPECT,
    layers: [
      {
        daysAgo: 0,
        hour: 21,
        isDraft: true,
        seed: 401,
        feelingsBefore: ['curious'],
        intensityBefore: 3,
        intention: 'leaveTrace',
      },
    ],
  },
  {
    title: 'After the call',
    paperAspect: PORTRAIT_ASPECT,
    layers: [
      {
        daysAgo: 10,
        hour: 19,
        seed: 502,
        feelingsBefore: ['anxious'],
        intensityBefore: 3,
        intention: 'drawFreely',
        tags: ['family'],
        note: 'Kept replaying what I should have said.',
        feelingsAfter: ['tired'],
        intensityAfter: 3,
        shift: 'turning',
        materials: ['pencil'],
        colors: [COLORS.charcoal],
        stackOpacity: 0.4,
      },
      {
        daysAgo: 2,
        hour: 20,
        seed: 303,
        feelingsBefore: ['tired'],
        intensityBefore: 2,
        intention: 'slowDown',
        feelingsAfter: ['calm'],
        intensityAfter: 2,
        shift: 'easing',
        reflection: 'The old loops look smaller than they felt.',
        materials: ['watercolour'],
        colors: [COLORS.indigo, COLORS.ochre],
      },
    ],
  },
  {
    title: 'Good news',
    paperAspect: PORTRAIT_ASPECT,
    layers: [
      {
        daysAgo: 4,
        hour: 11,
        seed: 204,
        feelingsBefore: ['joyful', 'grateful'],
        intensityBefore: 4,
        intention: 'leaveTrace',
        tags: ['friends'],
        note: 'Priya rang from the station.',
        feelingsAfter: ['content'],
        intensityAfter: 3,
        shift: 'staying',
        materials: ['crayon', 'marker'],
        colors: [COLORS.rust, COLORS.ochre],
      },
    ],
  },
  {
    paperAspect: PORTRAIT_ASPECT,
    layers: [
      {
        daysAgo: 6,
        hour: 8,
        seed: 605,
        feelingsBefore: ['hopeful'],
        intensityBefore: 3,
        intention: 'leaveTrace',
        tags: ['garden'],
        materials: ['pencil'],
        colors: [COLORS.moss, COLORS.sage],
      },
    ],
  },
  {
    title: 'The long way home',
    paperAspect: getPaperAspect('square', 'portrait'),
    layers: [
      {
        daysAgo: 8,
        hour: 18,
        seed: 106,
        feelingsBefore: ['tender', 'lonely'],
        intensityBefore: 3,
        intention: 'slowDown',
        tags: ['walk'],
        feelingsAfter: ['tender'],
        reflection: 'I left a gap and didn’t want to fill it.',
        colors: [COLORS.plum, COLORS.rose],
      },
    ],
  },
  {
    title: 'Too many lists',
    paperAspect: PORTRAIT_ASPECT,
    layers: [
      {
        daysAgo: 11,
        hour: 13,
        seed: 107,
        feelingsBefore: ['overwhelmed'],
        intensityBefore: 5,
        intention: 'sortThingsOut',
        tags: ['work', 'sleep'],
        feelingsAfter: ['overwhelmed'],
        intensityAfter: 4,
        shift: 'staying',
        materials: ['Fineliner'],
        colors: [COLORS.charcoal, COLORS.peach],
      },
    ],
  },
  {
    title: 'Rain on the skylight',
    paperAspect: getPaperAspect('aSeries', 'landscape'),
    layers: [
      {
        daysAgo: 13,
        hour: 16,
        seed: 408,
        feelingsBefore: ['calm'],
        intensityBefore: 2,
        intention: 'slowDown',
        tags: ['home', 'weather'],
        materials: ['watercolour'],
        colors: [COLORS.teal, COLORS.sky],
      },
    ],
  },
];
