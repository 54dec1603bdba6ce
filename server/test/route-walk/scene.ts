import type { Page } from '@staff-messaging/contract/common';
import type { Contact } from '@staff-messaging/contract/contacts';
import type { Testbed } from '@staff-messaging/testbed';

/** In everything that the partner may not see, and so in no reply to them. */
export const HIDDEN = 'Zanzibar';

/** A workspace whose partner has been given nothing, and an outsider who is support staff elsewhere. */
export async function setScene(bed: Testbed) {
  const workspace = await bed.createWorkspace({ members: { support: 'support', partner: 'partner' } });
  const elsewhere = await bed.createWorkspace({ members: { outsider: 'support' } });
  const { id: workspaceId, bridge, channel, members } = workspace;
  const { api } = members.support;
  const address = '+447700900123';
  await bridge.write({ address, name: HIDDEN }, `Off to ${HIDDEN}`);
  const conversation = await api.conversationWith(address);
  const file = { bytes: Buffer.from(HIDDEN), mime: 'text/plain', fileName: 'notes.txt' };
  const message = await api.replyWithMedia(conversation.id, 'file', file);
  const tagged = await api.post<Contact>('/contacts', { workspaceId, name: HIDDEN, tags: [HIDDEN] });
  const deleted = await api.post<Contact>('/contacts', { workspaceId, name: HIDDEN });
  await api.delete(`/contacts/${deleted.id}`);
  const number = await bed.addVirtualNumber(workspaceId, members.support.id);
  const call = await api.post<{ id: string }>('/calls', {
    workspaceId,
    numberId: number.id,
    toE164: address,
  });
  const hiddenIds = {
    callId: call.id,
    conversationId: conversation.id,
    contactId: conversation.contactId!,
    taggedContactId: tagged.id,
    messageId: message.id,
    attachmentId: message.attachment!.id,
    deviceId: (await api.get<Page<{ id: string }>>('/devices')).items[0]!.id,
  };
  return {
    ...members,
    ...elsewhere.members,
    ...hiddenIds,
    hiddenIds: Object.values(hiddenIds),
    workspaceId,
    inWorkspace: `?workspaceId=${workspaceId}`,
    address,
    channelId: channel.id,
    numberId: number.id,
    labelId: (await api.createLabel({ name: 'Urgent', color: '#aa3311' })).id,
    quickReplyId: (
      await api.post<{ id: string }>('/quick-replies', {
        workspaceId: api.workspaceId,
        shortcut: 'hello',
        text: 'Hello',
        shared: true,
      })
    ).id,
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;

interface Step {
  /** Takes the place of `{id}` in the path. */
  id?: string;
  query?: string;
  body?: object;
  /** The status that each of them must get. */
  partner: number;
  outsider: number;
  /** Signs its caller out, so it is walked last. */
  last?: true;
}

/** By method and path, as in `GET /contacts/{id}`. A route that takes no token says what guards it instead. */
export type Steps = Record<string, Step | { guardedBy: string }>;

export const hidden = { partner: 404, outsider: 404 };
export const membersOnly = { partner: 200, outsider: 403 };
export const staffOnly = { partner: 403, outsider: 403 };
export const anyone = { partner: 200, outsider: 200 };
