import { type ReactNode, useState } from 'react';

import type { IdDocumentFields } from '../../utils/parse/idDocument';
import type { RootScreenProps } from '../navigation/stack';
import { IdScanCamera } from './IdScanCamera';
import { IdScanReview } from './IdScanReview';

/** One route for both steps, so that what was read never enters the navigation state. */
export function IdScanScreen({ navigation, route }: RootScreenProps<'IdScan'>): ReactNode {
  const [fields, setFields] = useState<IdDocumentFields | null>(null);
  if (fields === null) return <IdScanCamera onRead={setFields} onClose={navigation.goBack} />;
  return (
    <IdScanReview
      dossierId={route.params.dossierId}
      fields={fields}
      onRescan={() => setFields(null)}
      onClose={navigation.goBack}
    />
  );
}
