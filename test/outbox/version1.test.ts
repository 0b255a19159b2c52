import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openOutbox } from '@/data/outbox/outbox';
import { noise } from '../support/mediaFiles';
import { modelServer } from './modelServer';
import { emptied, phoneDeps, type Disk } from './phone';

// Phones hold files like version1.json. If this fails, migrate in storage.ts and leave the file alone.
test('an outbox saved by version 1 opens, and all that it held reaches the server', async () => {
  const [video, poster, unnoted] = [noise(90, 1), noise(20, 2), noise(70, 3)];
  const disk: Disk = new Map([
    ['/app/nora/outbox.json', readFileSync('test/outbox/version1.json')],
    ['/app/nora/recordings/steps.video.1798761600000.mov', noise(120)],
    ['/app/nora/recordings/song.audio.1798761800000.m4a', unnoted],
    ['/app/nora/work/steps/compressed.mp4', video],
    ['/app/nora/work/steps/poster.jpg', poster],
  ]);
  const server = modelServer();
  const [saveGroup, saveProfile] = [vi.fn(), vi.fn()];
  const call = vi.spyOn(server.remote, 'call');
  const savePeople = vi.spyOn(server.remote, 'savePeople');
  Object.assign(server.remote, { saveGroup, saveProfile });

  const outbox = await openOutbox(phoneDeps(disk, server));
  onTestFinished(outbox.close);
  await emptied(outbox);

  expect(Object.fromEntries(server.memories)).toMatchObject({
    steps: {
      kind: 'video',
      createdAt: 1798761600000,
      durationSec: 4,
      title: 'First steps',
      note: 'Three of them',
      personIds: ['ada'],
      channels: { ada: 'email' },
      memory: video,
      cover: poster,
    },
    letter: { kind: 'text', title: 'Dear all', text: 'It rained all day.', groupIds: ['family'] },
    song: { kind: 'audio', createdAt: 1798761800000, memory: unnoted },
  });
  for (const choice of [
    {
      memoryId: 'steps',
      timing: { mode: 'milestone', label: '18th birthday', sendAt: 2024730000000 },
      chosenAt: 1798761660000,
    },
    { memoryId: 'letter', timing: { mode: 'now' }, chosenAt: 1798761760000 },
  ]) {
    expect(call).toHaveBeenCalledWith('planMemory', expect.objectContaining(choice));
  }
  expect(savePeople.mock.calls[0][0]).toMatchObject([
    ['ada', { content: { name: 'Ada', email: 'ada@example.com', birthday: '2016-02-29' } }],
  ]);
  expect(saveGroup.mock.calls).toMatchObject([
    ['family', { name: 'Family', members: { ada: true } }],
  ]);
  expect(saveProfile).toHaveBeenCalledWith({ displayName: 'Nora Lind' });
  expect(outbox.store.getState().unsavedEdits).toEqual({ wedding: { title: 'Half rewritten' } });
});
