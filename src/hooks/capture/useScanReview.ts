import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyScannedValues,
  listReviewItems,
  type ScannedField,
  type ScanReviewItem,
} from '../../utils/idDocument/scannedValues';
import type { IdDocumentFields } from '../../utils/parse/idDocument';
import { useAccountActions, useAccountState } from '../useAccount';

interface ScanReview {
  items: ScanReviewItem[];
  acceptedFields: ScannedField[];
  setFieldAccepted(field: ScannedField, isAccepted: boolean): void;
  fillForm(): void;
}

/** Only the empty fields start accepted: replacing what the nurse typed takes her own tap. */
export function useScanReview(dossierId: string, fields: IdDocumentFields): ScanReview {
  const { t } = useTranslation();
  const { updateDraft } = useAccountActions();
  const record = useAccountState(({ drafts }) => drafts[dossierId]);
  const idDocLabel = fields.documentType && t(`capture.documentTypes.${fields.documentType}`);
  const scannedValues = { ...fields, idDocLabel };
  const [items] = useState(() => (record ? listReviewItems(record, scannedValues) : []));
  const [acceptedFields, setAcceptedFields] = useState(() =>
    items.filter(({ enteredValue }) => enteredValue === null).map(({ field }) => field),
  );

  return {
    items,
    acceptedFields,
    setFieldAccepted: (field, isAccepted) =>
      setAcceptedFields(
        isAccepted ? [...acceptedFields, field] : acceptedFields.filter((other) => other !== field),
      ),
    fillForm: () =>
      updateDraft(dossierId, (current) => applyScannedValues(current, scannedValues, acceptedFields)),
  };
}
