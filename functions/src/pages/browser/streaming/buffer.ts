import type { Stretch } from '../../../media/stream/shapes';
import { nextOf } from '../dom';
import { bytesOf } from './connection';

/** What the browser holds of the video. Changes are made in turn, and none of them rejects. */
export interface VideoBuffer {
  /** For the player to play from. */
  address: string;
  /** False if the browser has no room for it now. It makes room by dropping what has been played. */
  add(fragment: BufferSource): Promise<boolean>;
  clear(): void;
  end(): void;
}

export function createBuffer(first: Stretch, onFailure: () => void): VideoBuffer {
  const source = new MediaSource();
  const address = URL.createObjectURL(source);
  let buffer: SourceBuffer;
  let turn: Promise<unknown> = nextOf(source, ['sourceopen']);

  function inTurn(change: () => void): Promise<boolean> {
    const made = turn.then(async () => {
      try {
        change();
        if (buffer.updating) await nextOf(buffer, ['updateend']);
        return true;
      } catch (error) {
        if ((error as Error).name !== 'QuotaExceededError') onFailure();
        return false;
      }
    });
    turn = made;
    return made;
  }

  void inTurn(() => {
    URL.revokeObjectURL(address);
    source.duration = first.durationSec;
    buffer = source.addSourceBuffer(first.type);
    buffer.timestampOffset = first.offsetSec;
    buffer.appendBuffer(bytesOf(first.init));
  });

  return {
    address,
    add: (fragment) => inTurn(() => buffer.appendBuffer(fragment)),
    clear() {
      void inTurn(() => buffer.remove(0, Infinity));
      // Whatever comes next does not continue what came last.
      void inTurn(() => buffer.abort());
    },
    end: () => void inTurn(() => source.endOfStream()),
  };
}
