import { limits } from '@staff-messaging/contract/limits';
import type { NewMessage, TemplateUse } from '@staff-messaging/contract/messages';
import { fillTemplate, variableCount } from '@staff-messaging/contract/templates';
import { and, eq } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import { sendableAttachment } from '../attachments/reach';
import { templates } from '../channels/tables';
import type { Tx } from '../context';
import { badReference } from '../conversations/references';
import { ApiError } from '../errors';
import type { messages } from './tables';

type Content = Pick<typeof messages.$inferInsert, 'body' | 'attachmentId' | 'template'>;

function badValues(message: string, code: string): ApiError {
  return new ApiError('invalid_request', message, { fields: { 'template.values': code } });
}

/** The message keeps its own copy, so that a template edited or removed later changes nothing queued. */
async function filledTemplate(tx: Tx, channelId: string, { id, values }: TemplateUse): Promise<Content> {
  const [template] = await tx
    .select()
    .from(templates)
    .where(and(eq(templates.id, id), eq(templates.channelId, channelId)));
  if (!template) throw badReference('template.id');

  const needed = variableCount(template.body);
  if (values.length !== needed) {
    throw badValues(`The template takes ${needed} values`, values.length < needed ? 'required' : 'too_many');
  }
  const body = fillTemplate(template.body, values);
  if (body.length > limits.textChars) {
    throw badValues(`A filled template is at most ${limits.textChars} characters`, 'too_long');
  }
  return { body, template: { name: template.name, language: template.language, values } };
}

/** What a new message stores, once the ids in it are known to be the sender's to use. */
export async function contentOf(tx: Tx, scope: Scope, channelId: string, sent: NewMessage): Promise<Content> {
  if (sent.type === 'text') return { body: sent.body };
  if (sent.type === 'template') return filledTemplate(tx, channelId, sent.template);
  await sendableAttachment(tx, scope, sent.attachmentId, sent.type);
  return { body: sent.body?.trim() ? sent.body : null, attachmentId: sent.attachmentId };
}
