import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { exportMime, exportQuery, importLimits, importQuery } from '@staff-messaging/contract/contact-import';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { demand } from '../access/scope';
import type { Context } from '../context';
import { ApiError } from '../errors';
import type { Api } from '../http/api';
import { badForm, STRAY_FIELDS, takeForm } from '../http/form';
import { emitTo } from '../live/emit';
import { userRoom } from '../live/rooms';
import { exportContacts } from './export';
import { runImport } from './import/run-import';

const IMPORTS_AT_ONCE = 2;
/** Each holds its file in memory while it waits. */
const MOST_UNDER_WAY = { inAll: 12, byOnePerson: 4 };

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: importLimits.fileBytes, files: 1, ...STRAY_FIELDS };
  const part = request.isMultipart() ? await request.file({ limits }) : undefined;
  if (!part) throw badForm('Send the file as multipart form data.', 'required');
  // Not `toBuffer`, which can miss a cut that comes after the last chunk and hand back a shortened file.
  const bytes = await buffer(part.file);
  if (!part.file.truncated) return bytes;
  throw new ApiError('too_large', 'The file is over 20 MB.', { limitBytes: importLimits.fileBytes });
}

export function contactFileRoutes(api: Api, ctx: Context): void {
  const inTurn = pLimit(IMPORTS_AT_ONCE);
  const importers: string[] = [];

  async function holdingPlace<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const theirs = importers.filter((importer) => importer === userId);
    if (importers.length >= MOST_UNDER_WAY.inAll || theirs.length >= MOST_UNDER_WAY.byOnePerson)
      throw new ApiError('rate_limited', 'Too many imports are under way.', { retryAfterSec: 10 });
    importers.push(userId);
    return work().finally(() => importers.splice(importers.indexOf(userId), 1));
  }

  api.post(
    '/contacts/import',
    { schema: { summary: 'Import a vCard, CSV or .xlsx file, or preview it', querystring: importQuery } },
    async (request, reply) => {
      const { workspaceId, progressId } = request.query;
      const scope = request.caller.scope(workspaceId);
      demand(scope, 'importContacts');
      const onProgress = (done: number, total: number): void => {
        if (progressId)
          emitTo(ctx, [userRoom(scope.userId)], 'contacts:importing', {
            workspaceId,
            progressId,
            done,
            total,
          });
      };
      const report = await holdingPlace(scope.userId, async () => {
        const bytes = await takeForm(request, () => uploadedBytes(request));
        return inTurn(runImport, ctx, scope, bytes, request.query, onProgress);
      });
      return reply.type('application/json; charset=utf-8').send(Readable.from(report));
    },
  );
  api.get(
    '/contacts/export',
    { schema: { summary: 'Export the contact book', querystring: exportQuery } },
    async ({ caller, query }, reply) => {
      const scope = caller.scope(query.workspaceId);
      demand(scope, 'exportContacts');
      return reply
        .type(`${exportMime[query.format]}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="contacts.${query.format}"`)
        .header('cache-control', 'no-store')
        .send(Readable.from(exportContacts(ctx.db, scope, query.format), { objectMode: false }));
    },
  );
}
