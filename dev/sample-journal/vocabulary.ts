import type { BuiltInFeelingId } from '@/models/feeling';

/** Any two feelings of one group make a plausible pair. */
export const FEELING_GROUPS: BuiltInFeelingId[][] = [
  ['calm', 'content', 'grateful', 'tender', 'tired'],
  ['joyful', 'hopeful', 'curious', 'energised', 'grateful'],
  ['tired', 'numb', 'sad', 'lonely', 'notSure'],
  ['anxious', 'restless', 'overwhelmed', 'frustrated', 'angry'],
];

export const COLORS = {
  indigo: '#3d5a80',
  teal: '#2a7f83',
  moss: '#4f7351',
  plum: '#6d4270',
  rust: '#b8432c',
  umber: '#7a5236',
  charcoal: '#3a3a42',
  ochre: '#e9c46a',
  peach: '#f4b393',
  rose: '#eab0c3',
  sky: '#a3c6e0',
  sage: '#b5cf9f',
};

export const TAGS = [
  'work',
  'family',
  'sleep',
  'friends',
  'home',
  'walk',
  'weather',
  'music',
  'travel',
  'health',
  'money',
  'weekend',
  'garden',
  'study',
  'café',
  'reading',
];

export const CUSTOM_MATERIALS = ['Fineliner', 'Biro', 'Charcoal', 'Brush pen', 'Oil pastel'];

export const TITLES = [
  'Kitchen table',
  'Before the meeting',
  'Last train',
  'Open window',
  'Half a thought',
  'Waiting room',
  'Second coffee',
  'Low tide',
  'The spare room',
  'After swimming',
  'Unsent letter',
  'Power cut',
  'Bread rising',
  'Back from the market',
  'Nothing much',
  'Moving boxes',
  'Old photographs',
  'Between two things',
  'Lamp on',
  'The long week',
];

export const NOTES = [
  'Too many tabs open, in every sense.',
  'Woke before the alarm and lay there listening.',
  'Said yes again when I meant maybe.',
  'The flat is very quiet tonight.',
  'Lunch outside for once.',
  'Still thinking about what Sam said.',
  'Ten minutes before I have to leave.',
  'Nothing happened today, really.',
  'Missed the bus and walked instead.',
  'A message from someone I hadn’t heard from in years.',
  'Deadline moved. Shoulders haven’t.',
  'Cooked properly, with the radio on.',
  'Can’t settle to anything.',
  'Everyone else is asleep.',
];

export const REFLECTIONS = [
  'I pressed harder than I expected to.',
  'Left the middle empty and it felt right.',
  'I stopped following the guide halfway.',
  'Same feeling, a bit more room around it.',
  'The dots took the longest.',
  'My hand slowed down before I did.',
  'Not sure what this is yet.',
  'Went over one line again and again.',
  'I forgot about the tea.',
  'It turned into a sort of coastline.',
  'Ran off the edge of the paper.',
  'I’d like to come back to this one.',
];
