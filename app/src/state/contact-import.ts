import {
  importLimits,
  type ImportReport,
  type ReadingChoices,
} from '@staff-messaging/contract/contact-import';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { postImport } from '../api/contact-files';
import { ApiFailure, failureCode, type FailureCode } from '../api/failure';
import type { ImportFile } from '../lib/contacts/import-source';
import { attached } from './attached';
import type { WorkspaceSession } from './workspace-session';

export interface ImportWork {
  stage: 'sending' | 'reading' | 'checking' | 'saving';
  /** From 0 to 1, within the stage. */
  fraction: number;
}

export interface ImportFailure {
  code: FailureCode;
  /** The server's reason for refusing the file. */
  cause?: string;
  /** Some of the contacts may have been saved. */
  whileSaving?: boolean;
}

export interface ImportState {
  file: ImportFile | null;
  choices: ReadingChoices;
  /** The preview, and once `saved` the result. */
  report: ImportReport | null;
  saved: boolean;
  /** Saving cannot be called off, since the server carries on with a file that it has. */
  work: (ImportWork & { cancellable: boolean }) | null;
  /** Why the last step failed. What was shown before it stays. */
  failure: ImportFailure | null;
}

export interface ContactImport {
  store: StoreApi<ImportState>;
  open(file: ImportFile): Promise<void>;
  readAgain(choices: ReadingChoices): Promise<void>;
  save(): Promise<void>;
  /** Forgets the file, unless it is being saved. */
  reset(): void;
}

const NO_CHOICES: ReadingChoices = { columns: {} };
const IDLE: ImportState = {
  file: null,
  choices: NO_CHOICES,
  report: null,
  saved: false,
  work: null,
  failure: null,
};

function createContactImport(workspace: WorkspaceSession): ContactImport {
  const { http, workspaceId, session } = workspace;
  const store = createStore<ImportState>(() => IDLE);
  let running = new AbortController();

  async function send(choices: ReadingChoices, dryRun: boolean): Promise<void> {
    const { file, work } = store.getState();
    if (!file || work) return;
    running = new AbortController();
    const { signal } = running;
    const show = (change: Partial<ImportState>): void => {
      if (!signal.aborted) store.setState(change);
    };
    const showWork = (next: ImportWork): void =>
      show({ work: { ...next, cancellable: dryRun }, failure: null });
    const progressId = session.device.newId();
    const stopListening = workspace.on('contacts:importing', (progress) => {
      if (progress.progressId !== progressId) return;
      showWork({ stage: dryRun ? 'checking' : 'saving', fraction: progress.done / progress.total });
    });
    const onProgress = (fraction: number): void =>
      showWork(fraction < 1 ? { stage: 'sending', fraction } : { stage: 'reading', fraction: 0 });

    onProgress(0);
    try {
      const request = { workspaceId, dryRun, progressId, ...choices };
      const report = await postImport(http, request, file.part, { signal, onProgress });
      show({ report, choices, saved: !dryRun, work: null });
    } catch (error) {
      const cause = error instanceof ApiFailure ? error.details.fields?.file : undefined;
      show({ failure: { code: failureCode(error), cause, whileSaving: !dryRun }, work: null });
    } finally {
      stopListening();
    }
  }

  function forget(): void {
    running.abort();
    store.getState().file?.release();
    store.setState(IDLE);
  }
  workspace.signal.addEventListener('abort', forget);

  return {
    store,
    async open(file) {
      forget();
      const tooLarge = file.sizeBytes > importLimits.fileBytes;
      store.setState({ file, failure: tooLarge ? { code: 'too_large' } : null });
      if (!tooLarge) await send(NO_CHOICES, true);
    },
    readAgain: (choices) => send(choices, true),
    save: () => send(store.getState().choices, false),
    reset() {
      if (store.getState().work?.cancellable !== false) forget();
    },
  };
}

/** Belongs to the workspace, not the screen, so that a person can leave a long import and come back to it. */
export const contactImportOf = attached(createContactImport);
