import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { Section } from '../../../../components/Section';
import { ValueRow } from '../../../../components/ValueRow';
import { hasText } from '../../../utils/seal/v1/requirements';
import type { SectionRow } from './sectionRows';

interface SummarySectionProps {
  title: string;
  rows: SectionRow[];
  /** Adds a link to the first row. */
  onEdit?(): void;
}

export function SummarySection({ title, rows, onEdit }: SummarySectionProps): ReactNode {
  const { t } = useTranslation();
  const editAction = onEdit && { label: t('common.edit'), onPress: onEdit };
  return (
    <Section title={title}>
      <Card>
        {rows.map(({ label, value, valueVariant, isOptional }, index) => {
          const isRecorded = value !== null && hasText(value);
          if (isOptional && !isRecorded) return null;
          return (
            <ValueRow
              key={label}
              label={label}
              value={isRecorded ? value : t('common.notRecorded')}
              valueVariant={isRecorded ? valueVariant : undefined}
              valueColor={isRecorded ? undefined : 'muted'}
              action={index === 0 ? editAction : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
