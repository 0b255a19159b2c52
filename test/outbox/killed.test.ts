import { sleep } from '@domain/upload/waiting';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openOutbox, type Outbox } from '@/data/outbox/outbox';
import { noise } from '../support/mediaFiles';
import { modelServer } from './modelServer';
import { ada, compressed, emptied, phoneDeps, posterOf, type Disk, type Step } from './phone';

const RUNS = 200;
const video = { title: 'First steps', kind: 'video', bytes: noise(120, 1) } as const;
const voice = { title: 'Lullaby', kind: 'audio', bytes: noise(70, 2) } as const;
const takes = [video, voice].map((take) => ({ ...take, id: crypto.randomUUID() }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

interface Life {
  /** The app dies at this step. Each thing it does is two: just before, and just after. */
  killAt: number;
  /** Gone through over and over: how long each step takes, and whether the connection drops there. */
  weather: { ms: number; drops: boolean }[];
}

function newWorld() {
  const disk: Disk = new Map(takes.map(({ id, bytes }) => [`/cache/${id}`, bytes]));
  const server = modelServer();
  let nextId = '';

  /** The owner does whatever the app does not yet show as done. */
  async function actAsOwner(outbox: Outbox) {
    const state = () => outbox.store.getState();
    nextId = 'ada';
    if (!server.people.has('ada') && !state().people.ada) outbox.savePeople([ada]);
    for (const { id, kind, title } of takes) {
      nextId = id;
      const uri = `/cache/${id}`;
      if (disk.has(uri)) await outbox.addRecording({ uri, kind, extension: 'mp4' });
      if (state().memories[id]?.choice || server.memories.get(id)?.planned) continue;
      outbox.edit(id, { title, personIds: ['ada'] });
      await outbox.plan(id, { mode: 'now' });
    }
    await emptied(outbox);
  }

  /** Resolves with the number of steps that the app took. */
  async function launch({ killAt, weather }: Life) {
    let steps = 0;
    let outbox: Outbox | undefined;

    async function pass(where: string) {
      const { ms, drops } = weather[steps % weather.length];
      await sleep(ms);
      if (steps++ >= killAt) {
        // Nothing of a dead app has any effect, this included. It only clears the timers.
        void outbox?.close();
        await new Promise(() => undefined);
      }
      if (drops && where === 'network') throw new TypeError('Network request failed');
    }
    const step: Step = async (where, work) => {
      await pass(where);
      return work().finally(() => pass(where));
    };

    const deps = { ...phoneDeps(disk, server, { step }), newId: () => nextId };
    void openOutbox(deps).then((opened) => actAsOwner((outbox = opened)));
    await vi.runAllTimersAsync();
    return steps;
  }

  return { disk, server, launch };
}

test('each memory arrives once and whole, wherever the app is killed and the connection drops', async () => {
  const fair = [{ ms: 1, drops: false }];
  const undisturbed = { killAt: Infinity, weather: fair };
  const steps = await newWorld().launch(undisturbed);
  expect(steps).toBeGreaterThan(50);

  const moment = fc.record({ ms: fc.nat(300), drops: fc.nat(3).map((roll) => roll === 0) });
  const life = fc.record({ killAt: fc.nat(steps), weather: fc.array(moment, { minLength: 30 }) });
  const runs = fc.sample(fc.array(life, { minLength: 1, maxLength: 3 }), {
    seed: 6,
    numRuns: Math.max(RUNS, steps),
    unbiased: true,
  });

  for (const [run, stormyLives] of runs.entries()) {
    const { disk, server, launch } = newWorld();
    for (const next of [{ killAt: run % steps, weather: fair }, ...stormyLives]) {
      await launch(next);
      for (const { id, bytes } of takes) {
        const safe = [...disk.values()].includes(bytes) || server.memories.get(id)?.memory;
        expect(safe, `run ${run}: the original stays until the server has the file`).toBeTruthy();
      }
    }
    await launch(undisturbed);

    expect(
      server.arrivals.toSorted((a, b) => a.title.localeCompare(b.title)),
      `run ${run}`,
    ).toEqual([
      {
        title: video.title,
        to: ['ada'],
        memory: compressed(video.bytes),
        cover: posterOf(video.bytes),
      },
      { title: voice.title, to: ['ada'], memory: voice.bytes },
    ]);
    expect(server.memories.size, `run ${run}`).toBe(takes.length);
    expect([...disk.keys()], `run ${run}`).toEqual(['/app/nora/outbox.json']);
  }
});
