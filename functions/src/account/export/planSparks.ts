import { formatLongDate } from '@domain/format';
import { REMOVED_PERSON } from '@domain/records/person';
import type { SparkInvite } from '@domain/records/spark';
import type { User } from '@domain/records/user';
import { listNames } from '@domain/text';
import type { ShownMemory, ShownSpark } from './part';
import { namesById } from './planMemories';
import type { Snapshot } from './snapshot';

/** Every request with its answers, newest first. An answer's file is that of the memory it became. */
export function planSparks(snapshot: Snapshot, user: User, memories: ShownMemory[]): ShownSpark[] {
  const names = namesById(snapshot, user);
  const nameOf = ({ personId }: SparkInvite): string => names.get(personId) ?? REMOVED_PERSON;
  const responses = new Map(snapshot.all('sparkResponses').map((each) => [each.inviteId, each]));
  const drafts = new Map(memories.map((shown) => [shown.memory.sourceSparkResponseId, shown]));

  function answerTo(invite: SparkInvite): ShownSpark['answers'] {
    const response = responses.get(invite.id);
    if (!response) return [];
    const { memory, paths } = drafts.get(response.id) ?? {};
    const name = memory?.source?.personName ?? nameOf(invite);
    return [{ name, text: response.text, file: paths?.file ?? null, memoryId: memory?.id ?? null }];
  }

  const sparks = snapshot.all('sparks').sort((a, b) => b.createdAt - a.createdAt);
  const invites = new Map(sparks.map(({ id }): [string, SparkInvite[]] => [id, []]));
  for (const invite of snapshot.all('sparkInvites')) invites.get(invite.sparkId)?.push(invite);

  return sparks.map(({ id, prompt, createdAt }) => {
    const own = invites.get(id) ?? [];
    const asked = listNames(own.map(nameOf), own.length);
    return { prompt, createdAt, asked, answers: own.flatMap(answerTo) };
  });
}

export function askedLine({ asked, createdAt }: ShownSpark, timeZone: string): string {
  return `Asked ${asked ? `${asked} ` : ''}on ${formatLongDate(createdAt, timeZone)}`;
}

export function sparkText(spark: ShownSpark, timeZone: string): string {
  const answers = spark.answers.map(({ name, text, file }) =>
    [`${name} answered:`, text, file && `See ${file}`].filter(Boolean).join('\n'),
  );
  return `${[spark.prompt, askedLine(spark, timeZone), ...answers].join('\n\n')}\n`;
}
