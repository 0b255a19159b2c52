import { limits } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { answerProblem } from '../answer/answerRules';
import { enhanceAttaching } from './answering/attaching';
import { draftFor } from './answering/draft';
import { InviteEnded, sendAnswer } from './answering/sendAnswer';
import { stayAwake } from './answering/stayAwake';
import { part } from './dom';

const SENDING = 'Sending. Please keep this page open.';
const INTERRUPTED = 'The connection dropped. Nothing is lost, and it will carry on by itself.';

const form = part<HTMLFormElement>('form');
const box = part<HTMLTextAreaElement>('textarea');
const progress = part<HTMLProgressElement>('progress');
const attaching = document.querySelector('fieldset');
const draft = draftFor(form.dataset.invite ?? '');
const takeAttachment = attaching && enhanceAttaching(attaching, draft, say);
let sending: AbortController | null = null;

function say(problem: string | null): void {
  part('#problem').textContent = problem;
}

function showStatus(words: string): void {
  // Writing the same words again would make a screen reader repeat them.
  if (part('.status').textContent !== words) part('.status').textContent = words;
}

function showCount(): void {
  const { length } = box.value.trim();
  part('.count').hidden = length < 0.9 * limits.answerText;
  part('.count').textContent =
    `${length.toLocaleString('en')} of ${limits.answerText.toLocaleString('en')}`;
}

function setSending(controller: AbortController | null): void {
  sending = controller;
  const busy = controller !== null;
  box.readOnly = busy;
  if (attaching) attaching.disabled = busy;
  part<HTMLButtonElement>('.send').disabled = busy;
  part('.cancel').hidden = true;
  progress.hidden = true;
  showStatus(busy ? SENDING : '');
}

function showProgress(share: number): void {
  progress.hidden = false;
  progress.value = share;
  // Once the file is up the answer follows by itself, and can no longer be called back.
  part('.cancel').hidden = share === 1;
  showStatus(SENDING);
}

function showInterrupted(): void {
  part('.cancel').hidden = false;
  showStatus(INTERRUPTED);
}

async function send(signal: AbortSignal): Promise<void> {
  const attachment = takeAttachment && (await takeAttachment());
  const text = box.value.trim();
  const problem = answerProblem(text, attachment !== null);
  if (problem) throw new Refusal('invalid-argument', problem);
  await sendAnswer({
    url: form.action,
    text,
    attachment,
    signal,
    onProgress: showProgress,
    onInterrupted: showInterrupted,
  });
  await Promise.all([draft.saveText(''), draft.saveAttachment(null)]);
  location.replace(`${form.action}/sent`);
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  if (sending) return;
  const controller = new AbortController();
  say(null);
  setSending(controller);
  stayAwake(send(controller.signal)).catch((error: unknown) => {
    setSending(null);
    // The server's own page says how the question ended, and hands the words back.
    if (error instanceof InviteEnded) form.submit();
    else if (error instanceof Refusal) say(error.message);
  });
});

part('.cancel').addEventListener('click', () => sending?.abort());
window.addEventListener('offline', () => sending && showInterrupted());

box.addEventListener('input', () => {
  say(null);
  showCount();
  void draft.saveText(box.value);
});

void draft.readText().then((saved) => {
  box.value ||= saved ?? '';
  showCount();
});
