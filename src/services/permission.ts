/** "undecided" means that asking would show the system's prompt. Only its settings undo "denied". */
export type Access = 'granted' | 'undecided' | 'denied';

export interface Permission<Answer = Access> {
  /** Never prompts. */
  check(): Promise<Answer>;
  request(): Promise<Answer>;
}
