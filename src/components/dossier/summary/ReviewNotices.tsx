import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import type { TimeConflict } from '../../../utils/dossier/timeConflicts';
import { formatTimestamp } from '../../../utils/format/timestamp';
import type { MissingItem } from '../../../utils/seal/v1/requirements';

interface MissingItemsNoticeProps {
  items: MissingItem[];
  onSelect(item: MissingItem): void;
}

export function MissingItemsNotice({ items, onSelect }: MissingItemsNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Notice tone="warning" title={t('dossier.summary.missing', { count: items.length })}>
      {items.map((item) => (
        <ListRow key={item} title={t(`dossier.missingItems.${item}`)} onPress={() => onSelect(item)} />
      ))}
    </Notice>
  );
}

interface TimeConflictsNoticeProps {
  conflicts: TimeConflict[];
  onSelect(conflict: TimeConflict): void;
}

export function TimeConflictsNotice({ conflicts, onSelect }: TimeConflictsNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (conflicts.length === 0) return null;

  function describeConflict({ field, timestamp }: TimeConflict['second']): string {
    if (field === 'now') return t('dossier.summary.conflictFuture');
    return t('dossier.summary.conflictAfter', {
      field: t(`dossier.timeReferences.${field}`),
      timestamp: formatTimestamp(timestamp),
    });
  }

  return (
    <Notice tone="warning" icon="clock-alert-outline" title={t('dossier.summary.conflictTitle')}>
      {conflicts.map((conflict) => (
        <ListRow
          key={conflict.first.field}
          title={`${t(`dossier.timeFields.${conflict.first.field}`)} · ${formatTimestamp(conflict.first.timestamp)}`}
          lines={[describeConflict(conflict.second)]}
          onPress={() => onSelect(conflict)}
        />
      ))}
    </Notice>
  );
}
