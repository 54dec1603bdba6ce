import { pageOf, workspaceQuery } from '@staff-messaging/contract/common';
import { tagCount, tagEditResult, tagRemoval, tagRename } from '@staff-messaging/contract/contacts';
import { demand } from '../access/scope';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { countTags, removeTag, renameTag } from './tags';

export function tagRoutes(api: Api, ctx: Context): void {
  const response = { 200: tagEditResult };
  api.get(
    '/tags',
    {
      schema: {
        summary: 'Count the contacts of each tag',
        querystring: workspaceQuery,
        response: { 200: pageOf(tagCount) },
      },
    },
    async ({ caller, query }) => ({
      items: await countTags(ctx.db, caller.scope(query.workspaceId)),
      nextCursor: null,
    }),
  );
  api.post(
    '/tags/rename',
    { schema: { summary: 'Rename a tag on every contact', body: tagRename, response } },
    async ({ caller, body }) => {
      const scope = caller.scope(body.workspaceId);
      demand(scope, 'editTagsEverywhere');
      return { changed: await renameTag(ctx, scope, body.from, body.to) };
    },
  );
  api.post(
    '/tags/remove',
    { schema: { summary: 'Take a tag off every contact', body: tagRemoval, response } },
    async ({ caller, body }) => {
      const scope = caller.scope(body.workspaceId);
      demand(scope, 'editTagsEverywhere');
      return { changed: await removeTag(ctx, scope, body.name) };
    },
  );
}
