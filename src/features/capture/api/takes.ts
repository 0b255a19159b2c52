import { ids } from '@domain/records/fields';
import { Refusal } from '@domain/refusal';
import { z } from 'zod';
import type { Outbox } from '@/data/outbox/outbox';
import type { DeviceServices } from '@/services/services';

export interface TakeDeps extends Pick<DeviceServices, 'files' | 'mediaTools' | 'system'> {
  uid: string;
  outbox: Pick<Outbox, 'addRecording'>;
}

/** Written as a take begins, so that the next launch can find the take if the app is killed. */
const noteSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  kind: z.enum(['video', 'audio']),
  path: z.string(),
  seconds: z.number(),
  waveform: z.array(z.number()),
  audience: z.object({ personIds: ids, groupIds: ids }).optional(),
});

export type TakeNote = z.infer<typeof noteSchema>;

export function takesFolder(uid: string): string {
  return `${uid}/takes`;
}

function notePath(uid: string, { id }: TakeNote): string {
  return `${takesFolder(uid)}/${id}.json`;
}

export function noteTake({ uid, files }: TakeDeps, note: TakeNote): Promise<void> {
  return files.writeText(notePath(uid, note), JSON.stringify(note));
}

/** Makes a draft of a take that has ended. On any error but a Refusal, the take stays for later. */
export async function keepTake(deps: TakeDeps, note: TakeNote): Promise<string> {
  const { uid, files, mediaTools, outbox } = deps;

  async function clear(): Promise<void> {
    await files.remove(note.path);
    await files.remove(notePath(uid, note));
  }

  try {
    const sealed = await mediaTools.sealTake(note.path);
    if (!sealed) throw new Refusal('invalid-argument', 'Nothing was recorded. Please try again.');
    const { kind, waveform, audience } = note;
    const durationSec = Math.max(1, Math.round(sealed.durationSec ?? note.seconds));
    const memoryId = await outbox.addRecording({
      ...sealed,
      kind,
      waveform,
      audience,
      durationSec,
    });
    await clear();
    return memoryId;
  } catch (error) {
    if (error instanceof Refusal) await clear();
    throw error;
  }
}

/** Makes drafts of the takes that were under way when the app last died. */
export async function recoverTakes(deps: TakeDeps): Promise<{ kept: number; lost: number }> {
  const folder = takesFolder(deps.uid);
  const outcome = { kept: 0, lost: 0 };
  for (const name of await deps.files.list(folder)) {
    if (!name.endsWith('.json')) continue;
    try {
      const text = await deps.files.readText(`${folder}/${name}`);
      await keepTake(deps, noteSchema.parse(JSON.parse(text ?? '')));
      outcome.kept += 1;
    } catch (error) {
      if (error instanceof Refusal) outcome.lost += 1;
    }
  }
  return outcome;
}
