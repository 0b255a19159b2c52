import { z } from 'zod';
import { longDateIn } from '../format';
import { limits } from '../limits';
import { typedLine } from '../text';
import { instant, maybe } from './fields';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(longDateIn(timeZone));
  } catch {
    return false;
  }
}

export const userSchema = z.object({
  id: z.string(),
  appleSub: maybe(z.string()),
  displayName: z.string().default(''),
  photoKey: maybe(z.string()),
  theme: z.enum(['light', 'dark', 'system']).default('system'),
  notifyOpened: z.boolean().default(true),
  notifySparkAnswer: z.boolean().default(true),
  defaultLinkDays: maybe(z.number()),
  /** Where the owner's phone last was, so that pages and mail name the day that they would. */
  timeZone: z.string().refine(isTimeZone).catch('UTC'),
  createdAt: instant.default(0),
});

export type User = z.infer<typeof userSchema>;
export type ThemePreference = User['theme'];
export type ProfileChange = Partial<Omit<User, 'id' | 'appleSub' | 'photoKey' | 'createdAt'>>;

export const displayNameField = typedLine('A name', limits.name).refine(Boolean, 'Enter your name');
