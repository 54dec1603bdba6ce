import { named, type Company } from './company';
import type { Story } from './stories';

/** Acts a conversation out: the customer through the bridge, and staff through the API. */
export async function playStory(company: Company, story: Story): Promise<void> {
  const { support, members } = company;
  const { bridge } = named(company.channels, story.channel ?? 'external_chat');
  let id: string | undefined;

  for (const line of story.lines) {
    const media = await line.media?.();
    if (line.by === 'customer') {
      const sentAt = new Date(Date.now() - (line.minutesAgo ?? 0) * 60_000);
      await bridge.write(story.from, { text: line.text, media, sentAt });
      id ??= await sortIntoPlace(company, story);
      continue;
    }
    if (!id) throw new Error('A story starts with its customer');
    const { api } = named(members, line.by);
    const arrivedBefore = new Set(bridge.arrivals.all);
    await api.markRead(id);
    if (media) await api.replyWithMedia(id, media.kind, { ...media, fileName: media.fileName ?? media.kind });
    else await api.reply(id, line.text ?? '');
    const { externalId } = await bridge.arrivals.waitFor((arrival) => !arrivedBefore.has(arrival));
    await bridge.report(externalId, 'read');
  }

  if (id && story.seen) await support.markRead(id);
  if (id && story.status) await support.changeConversation(id, { status: story.status });
}

/** Before anyone replies, since a partner sees a conversation only through its team or assignee. */
async function sortIntoPlace(
  company: Company,
  { from, labels = [], team, assignee }: Story,
): Promise<string> {
  const { id } = await company.support.conversationWith(from.address);
  await company.support.changeConversation(id, {
    labelIds: labels.map((label) => named(company.labelIds, label)),
    teamId: team && named(company.teamIds, team),
    assigneeId: assignee && named(company.members, assignee).id,
  });
  return id;
}
