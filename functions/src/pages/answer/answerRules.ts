import { limits } from '@domain/limits';

/** What the page's script tells the server about a file that it has uploaded. */
export interface AnswerFile {
  id: string;
  /** Null for what was recorded on the spot. */
  name: string | null;
  durationSec: number | null;
  waveform: number[];
}

/** The status of a request to an invite that is answered, expired or closed. */
export const INVITE_ENDED = 409;

/** Why an answer cannot be sent, or null. The page checks before uploading, and the server again. */
export function answerProblem(text: string, hasFile: boolean): string | null {
  if (!text && !hasFile) return 'There is nothing to send yet. Please add your answer first.';
  if (text.length <= limits.answerText) return null;
  const [most, typed] = [limits.answerText, text.length].map((count) => count.toLocaleString('en'));
  return `An answer can be up to ${most} characters, and yours has ${typed}. It is all still here: please shorten it.`;
}
