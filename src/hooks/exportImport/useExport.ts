import { useEffect, useState } from 'react';

import { exportAccount, type ExportResult } from '../../context/export/exportAccount';
import type { Progress } from '../../context/export/runSteps';
import { useServices } from '../../context/ServicesContext';
import { ExportError } from '../../utils/export/exportError';
import { useAccountActions, useAccountState } from '../useAccount';
import { useAbortableTask } from './useAbortableTask';

export type ExportFailure = 'too_large' | 'write_failed';

type ExportState =
  | { status: 'idle'; failure?: ExportFailure }
  /** `progress` is null during key derivation. */
  | { status: 'running'; progress: Progress | null }
  | { status: 'ready'; result: ExportResult };

interface ExportController {
  state: ExportState;
  /** Requires the archive to be loaded. */
  startExport(passphrase: string): void;
  cancelExport(): void;
}

/** Runs an export, and deletes its file on unmount. */
export function useExport(): ExportController {
  const services = useServices();
  const actions = useAccountActions();
  const nurse = useAccountState((account) => account.nurse);
  const draftsById = useAccountState((account) => account.drafts);
  const archiveEntries = useAccountState((account) => account.archiveEntries);
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const { runTask, abortTask } = useAbortableTask();

  const location = state.status === 'ready' ? state.result.location : null;
  useEffect(() => {
    if (location !== null) return () => void services.files.deleteFile(location);
  }, [services, location]);

  function startExport(passphrase: string): void {
    if (nurse === null) throw new Error('startExport requires a profile');
    runTask(async (signal) => {
      const onProgress = (progress: Progress | null): void => setState({ status: 'running', progress });
      onProgress(null);
      try {
        const request = {
          passphrase,
          nurse,
          drafts: Object.values(draftsById),
          archiveEntries,
          signal,
          onProgress,
        };
        setState({ status: 'ready', result: await exportAccount(services, actions, request) });
      } catch (error) {
        const failure = error instanceof ExportError ? 'too_large' : 'write_failed';
        setState({ status: 'idle', failure: signal.aborted ? undefined : failure });
      }
    });
  }

  return { state, startExport, cancelExport: abortTask };
}
