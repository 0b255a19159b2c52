import { DAY, limits, MINUTE } from '@domain/limits';
import type { Delivery } from '@domain/records/delivery';
import type { Memory } from '@domain/records/memory';
import { randomUUID } from 'node:crypto';

import { derivedId } from '../../functions/src/delivery/derivedId';
import { addFamily, type Family, sentTo } from './family';
import { storeMedia } from './media';
import { beginSeeding, type SeedDeps, type Seeding } from './seeding';
import { type SampleSpark, sparks } from './sparks';
import { stories, type Story, type Who } from './stories';

const BOUNCED: Partial<Delivery> = { failure: 'addressNotFound', attempts: 4, sentAt: null };

function deliver(
  seeding: Seeding,
  family: Family,
  story: Story,
  memoryId: string,
): Partial<Memory> {
  const { to, outcomes, daysAgo } = story;
  const sentAt = seeding.evening(daysAgo);
  const deliveries = (Object.keys(family.people) as Who[])
    .filter((who) =>
      Array.isArray(to)
        ? to.includes(who)
        : family.groups[to].memberIds.includes(family.people[who].id),
    )
    .map((who, index) => {
      const status = outcomes?.[who] ?? 'opened';
      return seeding.add('deliveries', {
        ...sentTo(family.people[who], sentAt),
        ...(status === 'failed' && BOUNCED),
        id: derivedId(memoryId, family.people[who].id),
        memoryId,
        status,
        openedAt: status === 'opened' ? sentAt + (12 + index * 47) * MINUTE : null,
      });
    });
  return {
    status: 'sent',
    sentAt,
    recipientIds: deliveries.map(({ personId }) => personId),
    failedIds: deliveries.filter(({ failure }) => failure).map(({ personId }) => personId),
    openedAt: deliveries.find(({ openedAt }) => openedAt)?.openedAt,
  };
}

function standing(seeding: Seeding, family: Family, story: Story, id: string): Partial<Memory> {
  const { plan } = story;
  if (!plan) return deliver(seeding, family, story, id);
  if (plan === 'draft' || plan === 'held' || plan === 'cancelled') return { status: plan };
  return { status: 'scheduled', sendAt: family.dates[plan] };
}

async function addStory(seeding: Seeding, family: Family, story: Story): Promise<void> {
  const { title, note, text, milestoneLabel, to } = story;
  const id = randomUUID();
  seeding.add('memories', {
    ...{ id, title, note, text, milestoneLabel },
    ...(await storeMedia(seeding, id, story.media)),
    ...standing(seeding, family, story, id),
    personIds: Array.isArray(to) ? to.map((who) => family.people[who].id) : [],
    groupIds: Array.isArray(to) ? [] : [family.groups[to].id],
    createdAt: seeding.evening(story.daysAgo) - 5 * MINUTE,
  });
}

async function addSpark(seeding: Seeding, family: Family, sample: SampleSpark): Promise<void> {
  const { add, evening, now } = seeding;
  const { prompt, status, answers } = sample;
  const { id: sparkId, createdAt } = add('sparks', {
    prompt,
    status,
    createdAt: evening(sample.daysAgo),
  });
  const [answeredAt, expiresAt] = [createdAt + DAY, createdAt + limits.inviteLifeMs];

  for (const [who, answer] of Object.entries(answers)) {
    const person = family.people[who as Who];
    const invite = {
      ...sentTo(person, createdAt),
      id: derivedId(sparkId, person.id),
      sparkId,
      expiresAt,
    };
    if (!answer) {
      add('sparkInvites', { ...invite, status: now < expiresAt ? 'sent' : 'expired' });
      continue;
    }
    const id = randomUUID();
    const { text, mediaKey } = add('memories', {
      ...(await storeMedia(seeding, id, answer.media)),
      id,
      status: 'draft',
      title: prompt,
      text: answer.text,
      createdAt: answeredAt,
      sourceSparkResponseId: id,
      source: { personId: person.id, personName: person.name, prompt },
      unseen: status === 'open',
    });
    add('sparkInvites', { ...invite, status: 'answered', answeredAt, memoryId: id });
    add('sparkResponses', { id, inviteId: invite.id, text, mediaKey, receivedAt: answeredAt });
  }
}

/** Gives an owner Nora Lind's family and archive, dated back from today. Nothing is sent. */
export async function seedSample(deps: SeedDeps, ownerId: string): Promise<Family> {
  const seeding = beginSeeding(deps, ownerId);
  const family = addFamily(seeding);
  await Promise.all([
    ...stories.map((story) => addStory(seeding, family, story)),
    ...sparks.map((spark) => addSpark(seeding, family, spark)),
  ]);
  await seeding.commit();
  return family;
}
