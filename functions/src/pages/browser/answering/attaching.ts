import { formatBytes } from '@domain/format';
import { limits } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { part } from '../dom';
import { attachingView } from './attachingView';
import { fromFile, fromRecording, type Attachment, type Slice } from './attachment';
import type { Draft } from './draft';
import { startRecorder, type Recorder } from './recorder';
import { stayAwake } from './stayAwake';

/** Less than this is a file's header with no sound in it. */
const LEAST_SOUND_BYTES = 1_000;

function holdsSound(slices: Slice[]): boolean {
  return slices.reduce((bytes, { blob }) => bytes + blob.size, 0) >= LEAST_SOUND_BYTES;
}

function fileProblem({ size }: File): string | null {
  if (size === 0) return 'That file is empty. Please choose another.';
  if (size <= limits.answerBytes) return null;
  return `That file is ${formatBytes(size)}, which is over the limit of ${formatBytes(limits.answerBytes)}. Please choose a smaller one.`;
}

/** Runs the recorder and the file pickers. Returns the way to end any recording and get the result. */
export function enhanceAttaching(
  root: HTMLElement,
  draft: Draft,
  say: (problem: string | null) => void,
): () => Promise<Attachment | null> {
  const view = attachingView(root);
  let current: Attachment | null = null;
  let previous: Attachment | null = null;
  let recorder: Recorder | 'starting' | null = null;
  let settled = restore();

  function keep(attachment: Attachment | null): void {
    if (attachment !== current) [previous, current] = [current, attachment];
    view.show(current, previous !== null);
    void draft.saveAttachment(current);
  }

  /** Changes apply in the order that they were asked for, and Send waits for them all. */
  function change(make: () => Promise<Attachment | null> | Attachment | null): void {
    settled = settled.then(make).then(keep, () => {
      keep(current);
      say('That could not be read. Please try again.');
    });
  }

  async function restore(): Promise<void> {
    view.show(null, false);
    const [attachment = null, slices = []] = await Promise.all([
      draft.readAttachment(),
      draft.readSlices(),
    ]);
    current = attachment;
    if (holdsSound(slices)) keep(await fromRecording(slices));
    else if (current) view.show(current, false);
  }

  async function finish({ finished }: Recorder): Promise<Attachment | null> {
    view.showRecording();
    const slices = await stayAwake(finished);
    recorder = null;
    if (holdsSound(slices)) return fromRecording(slices);
    say('Nothing was recorded. Please try again.');
    return current;
  }

  async function record(): Promise<void> {
    if (recorder) return;
    say(null);
    recorder = 'starting';
    try {
      const started = await startRecorder({
        onLevel: (level, seconds) => view.showLevel(level, seconds),
        onSlice: (index, slice) => void draft.saveSlice(index, slice),
      });
      recorder = started;
      change(() => finish(started));
    } catch (error) {
      recorder = null;
      say(
        error instanceof Refusal ? error.message : 'The recording did not start. Please try again.',
      );
    }
  }

  function stopRecording(): void {
    if (recorder !== 'starting') recorder?.stop();
  }

  root
    .querySelectorAll('.record')
    .forEach((button) => button.addEventListener('click', () => void record()));
  part('.finish', root).addEventListener('click', stopRecording);
  part('.remove', root).addEventListener('click', () => change(() => null));
  part('.restore', root).addEventListener('click', () => change(() => previous));
  root.querySelectorAll('.picker').forEach((picker) => {
    const input = part<HTMLInputElement>('input', picker);
    part('button', picker).addEventListener('click', () => input.click());
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return;
      input.value = '';
      const problem = fileProblem(file);
      say(problem);
      if (!problem) change(() => fromFile(file, input.hasAttribute('capture') ? null : file.name));
    });
  });

  return async () => {
    stopRecording();
    await settled;
    return current;
  };
}
