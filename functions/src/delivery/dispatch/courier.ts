import { MINUTE } from '@domain/limits';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Deps } from '../../lib/deps';
import { isLive } from '../owners';
import { LEASE_MS } from './claim';
import { createLanes } from './lanes';
import type { Claim, Outcome, Route } from './queue';
import { heldRecord, settle } from './settle';
import { transmit } from './transmit';
import { atomically, Work } from './work';

/** Leaves time for the slowest send and for recording it before the lease ends. */
const START_WITHIN_MS = LEASE_MS - 2 * MINUTE;
/** A claim that has waited longer is checked against its record before it leaves. */
const FRESH_MS = 10_000;
/** Leaves time for the slowest send before a call times out. */
const CALL_BUDGET_MS = 45_000;
const OUTCOMES_PER_COMMIT = 400;
const BACKLOG = 300;
const PAUSE_MS = 200;
const MOVING_PER_PAUSE = 4;

type Change<T> = (work: Work, item: T) => Promise<void>;

/** Commits changes, sends side by side the messages that they claim, and records each outcome. */
export class Courier {
  /** The longest that any of its messages had been due when it was claimed. */
  lagMs = 0;
  private readonly deps: Deps;
  private readonly stopAt: number;
  private readonly lanes = createLanes();
  private readonly sending = new Set<Promise<void>>();
  private readonly outcomes: { id: string; claim: Claim; outcome: Outcome }[] = [];
  private recording: Promise<void> | null = null;

  /** What has not begun to leave within `budgetMs` is handed back to the sweep. */
  constructor(deps: Deps, budgetMs = CALL_BUDGET_MS) {
    this.deps = deps;
    this.stopAt = deps.clock() + budgetMs;
  }

  get outOfTime(): boolean {
    return this.deps.clock() >= this.stopAt;
  }

  /** Resolves once the change is stored, as its messages begin to leave. */
  private async commit(change: (work: Work) => Promise<unknown>): Promise<void> {
    const { claims } = await atomically(this.deps, change);
    this.start(claims, Promise.resolve(true));
  }

  /**
   * For someone who is waiting: a mail is composed, and the server is reached, while the commit is
   * on its way. The mail itself leaves only once the change is stored.
   */
  async commitInHaste(change: (work: Work) => Promise<unknown>): Promise<void> {
    await atomically(this.deps, change, ({ claims }, stored) => this.start(claims, stored));
  }

  /** One commit for all items. If it fails, each half is tried, until a bad record stands alone. */
  async commitEach<T extends { id: string }>(items: T[], change: Change<T>): Promise<void> {
    try {
      await this.commit((work) => Promise.all(items.map((item) => change(work, item))));
    } catch (error) {
      if (items.length <= 1)
        return this.deps.log.error('dispatch.failed', { id: items[0]?.id, error });
      const half = Math.ceil(items.length / 2);
      await this.commitEach(items.slice(0, half), change);
      await this.commitEach(items.slice(half), change);
    }
  }

  /** Waits for a backlog to drain while it is moving. One that is stuck must hold up nothing. */
  async catchUp(): Promise<void> {
    let before = Infinity;
    while (this.sending.size > BACKLOG && before - this.sending.size >= MOVING_PER_PAUSE) {
      before = this.sending.size;
      await sleep(PAUSE_MS);
    }
  }

  /** Resolves once nothing is left to send or to record. */
  async finish(): Promise<void> {
    while (this.sending.size > 0 || this.recording)
      await Promise.all([...this.sending, this.recording]);
  }

  private start(claims: readonly Claim[], stored: Promise<boolean>): void {
    for (const claim of claims) {
      this.lagMs = Math.max(this.lagMs, claim.claimedAt - claim.dueAt);
      const sending = this.send(claim, stored).finally(() => this.sending.delete(sending));
      this.sending.add(sending);
    }
  }

  private async send(claim: Claim, stored: Promise<boolean>): Promise<void> {
    let outcome = await this.attempt(claim, claim.route, stored);
    if (!(await stored)) return;
    if (outcome?.failure && claim.fallback)
      outcome = await this.attempt(claim, claim.fallback, stored);
    this.outcomes.push({ id: claim.id, claim, outcome });
    this.recording ??= this.record();
  }

  private attempt(claim: Claim, route: Route, stored: Promise<boolean>): Promise<Outcome> {
    return this.lanes(route, async () => {
      const cleared = stored.then((isStored) => isStored && this.mayLeave(claim));
      // Waiting a turn also lets the commit set out first.
      const committing = await Promise.race([stored.then(() => false), nextTurn(true)]);
      return committing || (await cleared) ? transmit(this.deps, claim, route, cleared) : null;
    });
  }

  private async mayLeave(claim: Claim): Promise<boolean> {
    const waited = this.deps.clock() - claim.claimedAt;
    if (this.outOfTime || waited >= START_WITHIN_MS) return false;
    if (waited < FRESH_MS) return true;
    const work = new Work(this.deps);
    const checks = await Promise.allSettled([heldRecord(work, claim), isLive(work, claim.ownerId)]);
    return checks.every((check) => check.status === 'fulfilled' && check.value);
  }

  /** Outcomes that come in within a moment of each other share a commit. */
  private async record(): Promise<void> {
    while (this.outcomes.length > 0) {
      if (this.outcomes.length < OUTCOMES_PER_COMMIT)
        await Promise.race([Promise.all(this.sending), sleep(PAUSE_MS)]);
      await this.commitEach(this.outcomes.splice(0, OUTCOMES_PER_COMMIT), (work, item) =>
        settle(work, item.claim, item.outcome),
      );
    }
    this.recording = null;
  }
}

/** Stores a change and sends at once what it claims. Only the change itself can make it reject. */
export async function commitAndSend(
  deps: Deps,
  change: (work: Work) => Promise<unknown>,
): Promise<null> {
  const courier = new Courier(deps);
  await courier.commitInHaste(change).finally(() => courier.finish());
  return null;
}
