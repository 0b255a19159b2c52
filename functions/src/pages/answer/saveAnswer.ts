import { limits } from '@domain/limits';
import { SELF_ID } from '@domain/recipients';
import { memorySchema } from '@domain/records/memory';
import { REMOVED_PERSON } from '@domain/records/person';
import { Refusal } from '@domain/refusal';
import { cleanLine, cleanText, shorten } from '@domain/text';
import { derivedId } from '../../delivery/derivedId';
import { dispatchNotices } from '../../delivery/dispatchNow';
import { queueNotice } from '../../delivery/notices';
import type { Deps } from '../../lib/deps';
import { ifOwnedBy, read, refOf, stored } from '../../lib/records';
import { transact } from '../../lib/transact';
import { attachAnswerFile } from '../../media/answerFiles';
import { answerProblem, type AnswerFile } from './answerRules';
import { openInvitation } from './invitation';

export interface Answer {
  text: string;
  file: AnswerFile | null;
}

/** Spends the invite and makes the owner's draft. False where the invite ended without this answer. */
export async function saveAnswer(deps: Deps, token: string, answer: Answer): Promise<boolean> {
  const { file } = answer;
  const text = cleanText(answer.text);
  // The same answer sent twice has the same id, which tells a double tap from a second answer.
  const id = derivedId(token, text, file && file.id);

  const noticeIds = await transact(deps, async (tx) => {
    const invitation = await openInvitation(deps, token, tx);
    if (!invitation || invitation.ending) return invitation?.invite.memoryId === id ? [] : null;
    const problem = answerProblem(text, file !== null);
    if (problem) throw new Refusal('invalid-argument', problem);

    const { invite, spark, asker } = invitation;
    const { ownerId, personId } = invite;
    const person =
      personId === SELF_ID ? asker : ifOwnedBy(ownerId, await read(deps, 'people', personId, tx));
    const personName = person?.name ?? REMOVED_PERSON;
    const media = await attachAnswerFile(deps, tx, invite, file?.id ?? null, id);
    const plays = media?.kind === 'audio' || media?.kind === 'video';
    const now = deps.clock();
    const memory = memorySchema.parse({
      id,
      ownerId,
      kind: 'text',
      status: 'draft',
      title: shorten(cleanLine(spark.prompt), limits.title),
      text: text || null,
      ...media,
      durationSec: plays ? (media.durationSec ?? file?.durationSec) : null,
      waveform: media?.kind === 'audio' ? file?.waveform : [],
      fileName: file?.name,
      createdAt: now,
      sourceSparkResponseId: id,
      source: { personId, personName, prompt: spark.prompt },
      unseen: true,
    });
    const response = {
      ownerId,
      inviteId: invite.id,
      text: memory.text,
      mediaKey: memory.mediaKey,
      receivedAt: now,
    };
    tx.create(refOf(deps, 'memories', id), stored('memories', memory));
    tx.create(refOf(deps, 'sparkResponses', id), stored('sparkResponses', response));
    tx.update(
      refOf(deps, 'sparkInvites', invite.id),
      stored('sparkInvites', {
        status: 'answered',
        answeredAt: now,
        memoryId: id,
        nextAttemptAt: null,
        failure: null,
      }),
    );

    if (!asker.notifySparkAnswer) return [];
    const notice = {
      ownerId,
      key: `answered-${invite.id}`,
      title: `${person?.name ?? 'Someone'} answered your question`,
      body: `The answer to “${memory.title}” is in your Archive.`,
    };
    return [await queueNotice(deps, notice, tx)];
  });

  if (noticeIds) await dispatchNotices(deps, noticeIds);
  return noticeIds !== null;
}
