import {
  writeColumnChoices,
  type ExportFormat,
  type ImportReport,
  type ReadingChoices,
} from '@staff-messaging/contract/contact-import';
import type { FormPart } from '../lib/device';
import type { Http } from './http';
import { postFiles, type UploadWatch } from './upload';

const EXPORT_TIMEOUT_MS = 300_000;
const BYTE_ORDER_MARK = '\ufeff';

export interface ImportRequest extends ReadingChoices {
  workspaceId: string;
  dryRun: boolean;
  progressId: string;
}

export function postImport(
  http: Http,
  request: ImportRequest,
  part: FormPart,
  watch: UploadWatch,
): Promise<ImportReport> {
  const query = { ...request, columns: writeColumnChoices(request.columns) };
  return postFiles(http, '/contacts/import', query, [part], watch);
}

export async function getExport(http: Http, workspaceId: string, format: ExportFormat): Promise<string> {
  const params = { workspaceId, format };
  const text = await http.request<string>({ url: '/contacts/export', params, timeout: EXPORT_TIMEOUT_MS });
  // Receiving text drops the mark by which Excel knows a CSV file for UTF-8.
  return format === 'csv' && !text.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK + text : text;
}
