import { useEffect, useState } from 'react';

import { importAccount, type ImportProgress, type ImportResult } from '../../context/export/importAccount';
import { useServices } from '../../context/ServicesContext';
import type { FileReader } from '../../services/device/types';
import { ExportError, type ExportErrorReason } from '../../utils/export/exportError';
import { inspectExport, type LockedExport } from '../../utils/export/exportReader';
import { useAccountActions, useAccountState } from '../useAccount';
import { useAbortableTask } from './useAbortableTask';

export type ImportFailure = Exclude<ExportErrorReason, 'wrong_passphrase'> | 'read_failed' | 'save_failed';

type ImportState =
  | { status: 'idle'; failure?: ImportFailure }
  | { status: 'opening' }
  | { status: 'locked'; isPassphraseWrong?: boolean }
  /** `progress` is null during key derivation. */
  | { status: 'running'; progress: ImportProgress | null }
  | { status: 'done'; result: ImportResult };

interface ImportController {
  state: ImportState;
  pickFile(): void;
  startImport(passphrase: string): void;
  cancelImport(): void;
}

function getFailureState(error: unknown, ioFailure: ImportFailure): ImportState {
  if (!(error instanceof ExportError)) return { status: 'idle', failure: ioFailure };
  if (error.reason === 'wrong_passphrase') return { status: 'locked', isPassphraseWrong: true };
  return { status: 'idle', failure: error.reason };
}

export function useImport(): ImportController {
  const services = useServices();
  const actions = useAccountActions();
  const authUid = useAccountState((account) => account.authUid);
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [reader, setReader] = useState<FileReader | null>(null);
  const [lockedExport, setLockedExport] = useState<LockedExport | null>(null);
  const { runTask, abortTask } = useAbortableTask();

  // Closing deletes the picker's copy, when another file is picked and on unmount.
  useEffect(() => () => void reader?.close(), [reader]);

  function pickFile(): void {
    runTask(async (signal) => {
      setState({ status: 'opening' });
      try {
        const pickedReader = await services.documentPicker.pickFile();
        if (signal.aborted) return await pickedReader?.close();
        if (pickedReader === null) return setState(state);
        setReader(pickedReader);
        setLockedExport(await inspectExport(pickedReader));
        setState({ status: 'locked' });
      } catch (error) {
        setState(getFailureState(error, 'read_failed'));
      }
    });
  }

  function startImport(passphrase: string): void {
    if (lockedExport === null) throw new Error('startImport requires a picked file');
    runTask(async (signal) => {
      const onProgress = (progress: ImportProgress | null): void => setState({ status: 'running', progress });
      onProgress(null);
      try {
        const request = { lockedExport, passphrase, authUid, signal, onProgress };
        setState({ status: 'done', result: await importAccount(services, actions, request) });
      } catch (error) {
        setState(signal.aborted ? { status: 'locked' } : getFailureState(error, 'save_failed'));
      }
    });
  }

  return { state, pickFile, startImport, cancelImport: abortTask };
}
