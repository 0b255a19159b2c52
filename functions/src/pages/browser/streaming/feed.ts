import type { Stretch } from '../../../media/stream/shapes';
import { nextOf, sleep } from '../dom';
import { clearTrouble, RETRY_MS, showInterrupted } from '../trouble';
import type { VideoBuffer } from './buffer';
import { connect } from './connection';

/** How often in a row the store may fail while the server answers. */
const STORE_TRIES = 3;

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
  let storeFailures = 0;

  const isDue = (dueSec: number): boolean => stream.isWanted && video.currentTime >= dueSec;
  const playerMoves = (): Promise<unknown> => nextOf(video, ['play', 'seeking', 'timeupdate']);

  async function pour({ url, fragments, next }: Stretch): Promise<void> {
    for await (const fragment of connection.download(url, fragments.slice(place.added))) {
      while (!isStopped && !(await buffer.add(fragment))) {
        // With no room and nothing to play, waiting would make none.
        if (isStarved()) stream.giveUp();
        await nextOf(video, ['timeupdate', 'waiting']);
      }
      if (isStopped) return;
      stream.hasFlowed = true;
      if (failures) clearTrouble();
      failures = storeFailures = 0;
      place.added++;
      if (next && isDue(next.dueSec)) connection.askAhead(next.query);
    }
  }

  function isStarved(): boolean {
    return video.readyState < video.HAVE_FUTURE_DATA;
  }

  async function recover(byStore: boolean): Promise<void> {
    connection.close();
    if (!stream.hasFlowed || (byStore && ++storeFailures >= STORE_TRIES)) return stream.giveUp();
    if (failures++) {
      if (isStarved()) showInterrupted();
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
      } catch {
        if (!isStopped) await recover(stretch !== null);
        continue;
      }
      if (isStopped) return;
      const { next, untilSec } = stretch;
      if (!next) buffer.end();
      stream.onReached(untilSec);
      if (!next) return;
      place = { query: next.query, added: 0 };
      while (!isStopped && !isDue(next.dueSec)) await playerMoves();
    }
  }

  void run();
  return () => {
    isStopped = true;
    connection.close();
  };
}
