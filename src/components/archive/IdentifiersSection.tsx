import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';

const IDENTIFIER_KEYS = ['ssn', 'idDocLabel', 'idNumber'] as const;
const MASK = '•'.repeat(12);

function MaskedRow({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ValueRow
      label={label}
      value={isRevealed ? value : MASK}
      action={{
        label: t(isRevealed ? 'archive.identifiers.hide' : 'archive.identifiers.reveal'),
        onPress: () => setIsRevealed(!isRevealed),
      }}
    />
  );
}

/** The device-only identifiers that the seal covers, or where they are. */
export function IdentifiersSection({
  dossier: { content, deviceSecret },
}: {
  dossier: VerifiedDossier;
}): ReactNode {
  const { t } = useTranslation();
  const enteredKeys = IDENTIFIER_KEYS.filter((key) => content.identifierHmacs[key] !== null);
  if (enteredKeys.length === 0 || content.dossier.outcome === 'refused') return null;
  return (
    <Section title={t('archive.identifiers.title')}>
      <Card>
        {deviceSecret === null ? (
          <ListRow
            icon="cellphone-lock"
            title={t('archive.identifiers.elsewhereTitle')}
            lines={[t('archive.identifiers.elsewhereMessage')]}
          />
        ) : (
          enteredKeys.map((key) => (
            <MaskedRow key={key} label={t(`archive.identifiers.labels.${key}`)} value={deviceSecret[key]} />
          ))
        )}
      </Card>
    </Section>
  );
}
