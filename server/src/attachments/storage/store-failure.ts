import { StoreFault } from './s3-store';

/** Node names no path when a write to an open file fails. */
const FAILED_WRITE = /^(ENOSPC|EDQUOT|EFBIG|EIO|EROFS)$/;

/** Whether it is our own disk or bucket that failed, rather than a file or its source. */
export function isStoreFailure(error: unknown): boolean {
  const { path, code = '' } = error as NodeJS.ErrnoException;
  return error instanceof StoreFault || path !== undefined || FAILED_WRITE.test(code);
}
