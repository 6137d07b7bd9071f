import type { Dictation, DraftRecord } from '../dossier/schema';
import { sanitizeText } from '../encoding/sanitizeText';
import { MAX_CONTEXT_LENGTH } from '../limits';

/** Retries after the first provider error. */
const MAX_RETRY_COUNT = 3;

export function addDictation(record: DraftRecord, dictation: Dictation): DraftRecord {
  return { ...record, dictations: [...record.dictations, dictation] };
}

export function removeDictation(record: DraftRecord, dictationId: string): DraftRecord {
  return { ...record, dictations: record.dictations.filter(({ id }) => id !== dictationId) };
}

export function updateDictation(
  record: DraftRecord,
  dictationId: string,
  changes: Partial<Dictation>,
): DraftRecord {
  return {
    ...record,
    dictations: record.dictations.map((dictation) =>
      dictation.id === dictationId ? { ...dictation, ...changes } : dictation,
    ),
  };
}

export function recordProviderError(record: DraftRecord, dictation: Dictation): DraftRecord {
  const failureCount = dictation.failureCount + 1;
  const status = failureCount > MAX_RETRY_COUNT ? 'failed' : 'queued';
  return updateDictation(record, dictation.id, { failureCount, status });
}

/**
 * Appends the transcript and removes the dictation in one change, so it cannot be appended twice or
 * after it was discarded. A transcript that is empty or does not fit leaves the dictation and its audio.
 */
export function appendTranscript(record: DraftRecord, dictationId: string, text: string): DraftRecord {
  if (!record.dictations.some(({ id }) => id === dictationId)) return record;
  const transcript = sanitizeText(text).trim();
  if (transcript === '') return updateDictation(record, dictationId, { status: 'failed' });

  const currentText = record.dossier.contextText;
  const separator = currentText === '' || currentText.endsWith('\n') ? '' : '\n';
  const contextText = currentText + separator + transcript;
  if (contextText.length > MAX_CONTEXT_LENGTH)
    return updateDictation(record, dictationId, { status: 'too_long' });
  return { ...removeDictation(record, dictationId), dossier: { ...record.dossier, contextText } };
}
