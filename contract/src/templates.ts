import { z } from 'zod';
import { id } from './common';

/** An item of `GET /templates?workspaceId&channelId`. */
export const template = z.object({
  id,
  channelId: id,
  name: z.string(),
  language: z.string(),
  body: z.string(),
});
export type Template = z.infer<typeof template>;

const VARIABLE = /\{\{\s*([1-9]\d*)\s*\}\}/g;

/** How many values a template's body takes: its highest `{{n}}`. */
export function variableCount(body: string): number {
  return Math.max(0, ...Array.from(body.matchAll(VARIABLE), (match) => Number(match[1])));
}

/** A variable with no value stays as written, which suits a preview. Values are never expanded themselves. */
export function fillTemplate(body: string, values: readonly string[]): string {
  return body.replace(VARIABLE, (variable, position: string) => values[Number(position) - 1] || variable);
}
