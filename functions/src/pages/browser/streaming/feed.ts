import type { Stretch } from '../../../media/stream/shapes';
import { nextOf, sleep } from '../dom';
import { clearTrouble, isStarved, RETRY_MS, showInterrupted } from '../trouble';
import type { VideoBuffer } from './buffer';
import { connect, ServerFault } from './connection';

/** How often in a row the server or the store may fail, while there is a connection. */
const MOST_FAULTS = 3;

/** What all feeds of one video share. */
export interface Stream {
  video: HTMLVideoElement;
  address: string;
  buffer: VideoBuffer;
  /** Until someone plays or seeks, only the first stretch loads. */
  isWanted: boolean;
  /** Until the store has sent something, a failure may mean that it lets no script read. */
  hasFlowed: boolean;
  /** Called each time a stretch is in the buffer. */
  onReached(seconds: number): void;
  giveUp(): void;
}

export function queryAt(seconds: number): string {
  return `at=${seconds.toFixed(6)}`;
}

/** Fills the buffer from a time on, keeping ahead of the player. Returns a way to stop it. */
export function feed(stream: Stream, seconds: number, first?: Stretch): () => void {
  const { video, address, buffer } = stream;
  let connection = connect(address);
  let isStopped = false;
  /** The stretch under way, and how many of its fragments are in the buffer. */
  let place = { query: queryAt(seconds), added: 0 };
  let failures = 0;
  let faults = 0;

  // A player that waits for more does not move on to where more would be due.
  const isWaiting = (): boolean => isStarved(video) && (video.seeking || !video.paused);
  const isDue = (dueSec: number): boolean => stream.isWanted && video.currentTime >= dueSec;
  const playerMoves = (): Promise<unknown> =>
    nextOf(video, ['play', 'seeking', 'timeupdate', 'waiting']);

  async function pour({ url, fragments, next }: Stretch): Promise<void> {
    for await (const fragment of connection.download(url, fragments.slice(place.added))) {
      while (!isStopped && !(await buffer.add(fragment))) {
        // With no room and nothing to play, waiting would make none.
        if (isStarved(video)) stream.giveUp();
        await nextOf(video, ['timeupdate', 'waiting']);
      }
      if (isStopped) return;
      stream.hasFlowed = true;
      if (failures) clearTrouble();
      failures = faults = 0;
      place.added++;
      if (next && isDue(next.dueSec)) connection.askAhead(next.query);
    }
  }

  async function recover(isFault: boolean): Promise<void> {
    connection.close();
    // The plain file would interrupt what is still playing from the buffer.
    const hopeless = isFault && ++faults >= MOST_FAULTS && (isStarved(video) || video.paused);
    if (!stream.hasFlowed || hopeless) return stream.giveUp();
    if (failures++) {
      if (isStarved(video)) showInterrupted();
      await sleep(RETRY_MS);
    }
    connection = connect(address);
  }

  async function run(): Promise<void> {
    while (!isStopped) {
      let stretch: Stretch | null = null;
      try {
        stretch = first ?? (await connection.ask(place.query));
        first = undefined;
        if (isStopped) return;
        if (!stretch) return stream.giveUp();
        await pour(stretch);
      } catch (error) {
        if (!isStopped) await recover(stretch !== null || error instanceof ServerFault);
        continue;
      }
      if (isStopped) return;
      const { next, untilSec } = stretch;
      if (!next) buffer.end();
      stream.onReached(untilSec);
      if (!next) return;
      place = { query: next.query, added: 0 };
      // Play should not wait for the server, which may have gone cold by then.
      if (!stream.isWanted) connection.askAhead(next.query);
      while (!isStopped && !isDue(next.dueSec) && !isWaiting()) await playerMoves();
    }
  }

  void run();
  return () => {
    isStopped = true;
    connection.close();
  };
}
