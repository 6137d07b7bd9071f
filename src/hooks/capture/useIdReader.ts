import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getIsoDate } from '../../utils/format/timestamp';
import { type IdDocumentFields, parseIdDocumentText } from '../../utils/parse/idDocument';

const HELP_DELAY_MS = 12_000;

interface IdReader {
  /** The latest reading whose check digits do not all hold. */
  partialFields: IdDocumentFields | null;
  /** True once the scan has lasted long enough to offer help. */
  isSlow: boolean;
  readFrameText(recognizedText: string): void;
}

/** Parses each frame, and calls `onRead` when the check digits hold. The text never leaves this hook. */
export function useIdReader(onRead: (fields: IdDocumentFields) => void): IdReader {
  const { clock } = useServices();
  const [partialFields, setPartialFields] = useState<IdDocumentFields | null>(null);
  const [isSlow, setIsSlow] = useState(false);
  // A recent card has its labels on the front and its zone on the back.
  const frontTextRef = useRef('');
  // The recogniser repeats its last result until the next one is ready.
  const previousTextRef = useRef('');

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), HELP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const readFrameText = useCallback(
    (recognizedText: string) => {
      if (recognizedText === previousTextRef.current) return;
      previousTextRef.current = recognizedText;
      const currentDate = getIsoDate(clock.getTimestamp());
      const frameFields = parseIdDocumentText(recognizedText, currentDate);
      if (frameFields === null) return;

      const hasZone = frameFields.documentType !== null;
      if (!hasZone) frontTextRef.current = recognizedText;
      const fields = hasZone
        ? parseIdDocumentText(`${frontTextRef.current}\n\n${recognizedText}`, currentDate)
        : frameFields;
      if (fields?.hasValidCheckDigits) onRead(fields);
      else setPartialFields(fields);
    },
    [clock, onRead],
  );

  return { partialFields, isSlow, readFrameText };
}
