import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';
import { getRetentionEnd } from '../../utils/archive/retention';
import { formatDate, formatTimestamp } from '../../utils/format/timestamp';
import { FingerprintRow } from './FingerprintRow';
import { PublicationRow } from './PublicationRow';

export function SealSection({
  dossier: { dossierId, seal, content },
}: {
  dossier: VerifiedDossier;
}): ReactNode {
  const { t } = useTranslation();
  const { firstName, surname, rpps } = content.nurse;
  return (
    <Section title={t('archive.detail.seal')}>
      <Card>
        <PublicationRow dossierId={dossierId} />
        <FingerprintRow fingerprint={seal.fingerprint} />
        <ValueRow
          label={t('archive.detail.sealedAt', { sealedAt: formatTimestamp(seal.sealedAt) })}
          value={t('archive.detail.signer', { name: `${firstName} ${surname}`, rpps })}
        />
        <ValueRow
          label={t('archive.detail.retainedUntil')}
          value={formatDate(getRetentionEnd(seal.sealedAt))}
        />
      </Card>
    </Section>
  );
}
