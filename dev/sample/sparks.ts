import type { Story, Who } from './stories';

export interface SampleSpark {
  prompt: string;
  daysAgo: number;
  status: 'open' | 'closed';
  /** Null for someone who has not answered. */
  answers: Partial<Record<Who, Pick<Story, 'text' | 'media'> | null>>;
}

export const sparks: SampleSpark[] = [
  {
    prompt: 'What did the kitchen smell like when you were small?',
    daysAgo: 6,
    status: 'open',
    answers: {
      ruth: {
        text: 'Coffee, wet wool and apples. My mother had this tune on the shelf above the stove.',
        media: { kind: 'audio', tune: 'lullaby' },
      },
      mateo: null,
      ada: null,
    },
  },
  {
    prompt: 'Tell me about the day we got lost on the coast road.',
    daysAgo: 1,
    status: 'open',
    answers: { mateo: null },
  },
  {
    prompt: 'Where do you go when you want to feel at home?',
    daysAgo: 68,
    status: 'closed',
    answers: {
      ada: {
        text: 'Here. Even in my head, it is always here.',
        media: { kind: 'photo', scene: 'winter' },
      },
      ruth: null,
    },
  },
  {
    prompt: 'What did you think of me the day we met?',
    daysAgo: 214,
    status: 'closed',
    answers: {
      mateo: {
        text: 'That you had taken my seat, and that you knew it. I have been waiting thirty years for the apology, and find that I enjoy the wait.',
      },
    },
  },
];
