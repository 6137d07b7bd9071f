import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '../../../components/ValueRow';
import { formatFingerprint } from '../../utils/attestation/formatFingerprint';

export function FingerprintRow({ fingerprint }: { fingerprint: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ValueRow
      label={t('archive.fingerprint')}
      value={formatFingerprint(fingerprint)}
      valueVariant="secondaryStrong"
      valueColor="seal"
    />
  );
}
