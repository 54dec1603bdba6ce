import { exportMime, type ExportFormat } from '@staff-messaging/contract/contact-import';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { getExport } from '../api/contact-files';
import { useWorkspaceSession } from '../auth/contexts';
import { forgetExport, handOverExport } from '../native/contact-files';

export function useContactExport(): UseMutationResult<void, Error, ExportFormat> {
  const { http, workspaceId, signal } = useWorkspaceSession();
  return useMutation({
    async mutationFn(format) {
      const text = await getExport(http, workspaceId, format);
      if (signal.aborted) return;
      signal.addEventListener('abort', forgetExport);
      await handOverExport(`contacts-${dayjs().format('YYYY-MM-DD')}.${format}`, exportMime[format], text);
    },
  });
}
