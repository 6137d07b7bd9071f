import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useRecordFactory } from '../../context/useRecordFactory';
import { type CallRecipient, findCall, removeCall, saveCall } from '../../utils/dossier/calls';
import type { CallLog } from '../../utils/seal/v1/dossier';
import { useReadDossier, useUpdateDossier } from './useDraft';

export interface CallFormParams {
  dossierId: string;
  /** The call to edit. Absent for a new call. */
  callId?: string;
  /** The recipient of a new call that the app has just dialled. */
  callRecipient?: CallRecipient;
}

type CallValues = Omit<CallLog, 'callRecipient' | 'reached'> & {
  callRecipient: CallRecipient | null;
  reached: boolean | null;
};

interface CallForm {
  values: CallValues;
  isSaved: boolean;
  changeValues(changes: Partial<CallLog>): void;
  deleteCall(): void;
}

function isCompleteCall(values: CallValues): values is CallLog {
  return values.callRecipient !== null && values.reached !== null;
}

/** The call enters the dossier once its recipient and result are known; every later edit is saved at once. */
export function useCallForm({ dossierId, callId, callRecipient }: CallFormParams): CallForm {
  const { clock } = useServices();
  const { generateId } = useRecordFactory();
  const readDossier = useReadDossier(dossierId);
  const updateDossier = useUpdateDossier(dossierId);
  const [values, setValues] = useState<CallValues>(() => {
    const dossier = readDossier();
    const storedCall = dossier && callId !== undefined ? findCall(dossier, callId) : undefined;
    return (
      storedCall ?? {
        id: generateId(),
        calledAt: clock.getTimestamp(),
        callRecipient: callRecipient ?? null,
        reached: null,
        note: '',
      }
    );
  });

  function changeValues(changes: Partial<CallLog>): void {
    const changedValues = { ...values, ...changes };
    setValues(changedValues);
    if (isCompleteCall(changedValues)) updateDossier((dossier, now) => saveCall(dossier, changedValues, now));
  }

  return {
    values,
    isSaved: isCompleteCall(values),
    changeValues,
    deleteCall: () => updateDossier((dossier, now) => removeCall(dossier, values.id, now)),
  };
}
