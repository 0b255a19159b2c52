import type { SceneName } from './scenes';

export type Who = 'ada' | 'jonas' | 'ruth' | 'mateo';

export type SampleMedia =
  | { kind: 'photo'; scene: SceneName }
  | { kind: 'video'; scene: 'lake' | 'winter' | 'coast' | 'harbour' }
  | { kind: 'audio'; tune: 'waltz' | 'lullaby' | 'ramble' }
  | { kind: 'upload'; fileName: string; contents: string };

export interface Story {
  title: string;
  daysAgo: number;
  to: Who[] | 'family' | 'children';
  note?: string;
  text?: string;
  media?: SampleMedia;
  /** Where it is left out, the memory was sent on the day it was made. */
  plan?: 'draft' | 'cancelled' | 'held' | 'ruthsBirthday' | 'inFiveMonths' | 'jonasAt18';
  milestoneLabel?: string;
  /** Everyone not named here has opened it. */
  outcomes?: Partial<Record<Who, 'sent' | 'failed' | 'revoked'>>;
}

export const stories: Story[] = [
  {
    title: 'First swim at the lake',
    daysAgo: 1,
    to: 'family',
    media: { kind: 'video', scene: 'lake' },
    note: 'He said it wasn’t cold. His lips said otherwise.',
    outcomes: { ruth: 'sent' },
  },
  {
    title: 'How we met',
    daysAgo: 2,
    to: ['ada'],
    media: { kind: 'audio', tune: 'waltz' },
    note: 'Your father tells this differently. This is the tune that was playing.',
    plan: 'held',
    milestoneLabel: 'Wedding day',
  },
  {
    title: 'For your eighteenth',
    daysAgo: 3,
    to: ['jonas'],
    plan: 'jonasAt18',
    milestoneLabel: '18th birthday',
    text: 'You were four, and certain that the moon was following our car. You made me pull over so that it could rest.\n\nWe sat on the verge for ten minutes. I have never been less sorry to be late.\n\nStay the kind of person who stops for the moon.',
  },
  {
    title: 'The old orchard',
    daysAgo: 4,
    to: ['ruth'],
    media: { kind: 'photo', scene: 'orchard' },
    note: 'Happy birthday, Mum. Your tree is the second from the left, and still the best.',
    plan: 'ruthsBirthday',
  },
  {
    title: 'The coast road, found at last',
    daysAgo: 9,
    to: ['ada', 'ruth', 'mateo'],
    media: { kind: 'video', scene: 'coast' },
    note: 'It was left at the chapel. It was always left at the chapel.',
    outcomes: { ruth: 'sent', mateo: 'failed' },
  },
  {
    title: 'Snow on the red house',
    daysAgo: 14,
    to: 'family',
    media: { kind: 'video', scene: 'winter' },
  },
  {
    title: 'One summer on',
    daysAgo: 19,
    to: 'family',
    media: { kind: 'photo', scene: 'meadow' },
    note: 'We promised to come back every year. Consider this your reminder.',
    plan: 'inFiveMonths',
  },
  {
    title: 'Cardamom buns',
    daysAgo: 26,
    to: 'children',
    note: 'Written down at last, with the step that Grandma leaves out.',
    media: {
      kind: 'upload',
      fileName: 'Cardamom buns.txt',
      contents:
        'Cardamom buns\n\n500 g flour, 250 ml warm milk, 7 g yeast, 75 g sugar, 150 g butter, 2 tbsp cardamom\n\nKnead with half the butter and let it double. Roll out, spread with the rest, fold, cut and knot.\nBake for 10 minutes at 220 C. Brush with cold coffee, and tell nobody.\n',
    },
  },
  {
    title: 'The song I hummed to you both',
    daysAgo: 33,
    to: 'children',
    media: { kind: 'audio', tune: 'lullaby' },
    note: 'It works on the third time through. Do not stop at two.',
    plan: 'held',
    milestoneLabel: 'First child',
  },
  {
    title: 'Things I know so far',
    daysAgo: 41,
    to: [],
    plan: 'draft',
    text: 'Buy the good bread. Ring people back. When you cannot decide, go for a walk and see which way you turn.',
  },
  {
    title: 'Thirty years of Tuesdays',
    daysAgo: 55,
    to: ['mateo'],
    text: 'I worked it out on the bus: about fifteen hundred cups of coffee, and you have paid for nine.\n\nI would not trade one of them. Same table next week.',
  },
  {
    title: 'The week the birches turned',
    daysAgo: 78,
    to: ['ruth'],
    media: { kind: 'photo', scene: 'autumn' },
  },
  {
    title: 'Jonas’s first whole tune',
    daysAgo: 96,
    to: ['ruth', 'ada'],
    media: { kind: 'audio', tune: 'ramble' },
    note: 'No wrong notes. He would like that minuted.',
  },
  {
    title: 'The night you left for college',
    daysAgo: 121,
    to: ['ada'],
    text: 'I set four plates, and then stood there holding the fourth.\n\nYour room is just as you left it, which is to say a disgrace. Go and be wonderful. The plate will keep.',
  },
  {
    title: 'Counting stars from the tent',
    daysAgo: 148,
    to: 'children',
    media: { kind: 'photo', scene: 'night' },
    note: 'Jonas got to sixty-one before he fell asleep.',
  },
  {
    title: 'Ada takes the tiller',
    daysAgo: 163,
    to: 'family',
    media: { kind: 'video', scene: 'harbour' },
  },
  {
    title: 'A surprise that you guessed',
    daysAgo: 190,
    to: ['mateo'],
    plan: 'cancelled',
    text: 'Keep Saturday free, wear shoes you can dance in, and ask me nothing.',
  },
  {
    title: 'Blossom on Mill Lane',
    daysAgo: 255,
    to: ['ruth', 'mateo'],
    media: { kind: 'photo', scene: 'blossom' },
    outcomes: { mateo: 'revoked' },
  },
  {
    title: 'Grandad’s music box, mended',
    daysAgo: 310,
    to: 'family',
    media: { kind: 'audio', tune: 'waltz' },
    note: 'One spring, two drops of oil and forty years.',
  },
  {
    title: 'Up before everyone',
    daysAgo: 402,
    to: ['ada'],
    media: { kind: 'photo', scene: 'dawn' },
    note: 'This is what six in the morning looks like, since you ask.',
    outcomes: { ada: 'sent' },
  },
  {
    title: 'What I never said at the station',
    daysAgo: 470,
    to: ['ruth'],
    text: 'You ran beside the train as far as the platform went. I was nineteen, and pretended not to see.\n\nI saw, Mum. Thank you.',
  },
];
