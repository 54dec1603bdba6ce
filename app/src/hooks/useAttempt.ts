import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiFailure, failureCode, type FailureCode } from '../api/failure';
import { errorText } from '../i18n/errors';
import { durationText } from '../i18n/format';
import { useCountdown } from './useCountdown';

const MINUTE_MS = 60_000;

/** Rounded up to minutes while it is long, since a screen reader announces every change of an error. */
function waitText(ms: number): string {
  const step = ms > MINUTE_MS ? MINUTE_MS : 5000;
  return durationText(Math.ceil(ms / step) * step);
}

export interface Attempt {
  busy: boolean;
  /** The server asked us to wait, and the time is not up. */
  waiting: boolean;
  code: FailureCode | null;
  /** Why the last try failed, in words. A wait counts down in it. */
  error: string | undefined;
  /** Says whether it succeeded. Ignored while another try is under way. */
  run(work: () => Promise<unknown>): Promise<boolean>;
  clear(): void;
}

/** A request that a person makes by hand, outside any workspace's query client. */
export function useAttempt(): Attempt {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const [failure, setFailure] = useState<{ code: FailureCode; until: number } | null>(null);
  const waitMs = useCountdown(failure?.until ?? 0);

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    setBusy((running.current = true));
    setFailure(null);
    try {
      await work();
      return true;
    } catch (error) {
      const waitSec = error instanceof ApiFailure ? error.details.retryAfterSec : undefined;
      setFailure({ code: failureCode(error), until: waitSec ? Date.now() + waitSec * 1000 : 0 });
      return false;
    } finally {
      setBusy((running.current = false));
    }
  }

  const reason = failure && !failure.until ? errorText(failure.code) : undefined;
  return {
    busy,
    run,
    waiting: waitMs > 0,
    code: failure?.code ?? null,
    error: waitMs > 0 ? t('signIn.wait', { time: waitText(waitMs) }) : reason,
    clear: () => setFailure(null),
  };
}
