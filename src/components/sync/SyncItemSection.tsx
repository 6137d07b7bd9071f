import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAccountState } from '../../hooks/useAccount';
import type { SyncItem } from '../../utils/sync/syncItem';
import { sortForUpload } from '../../utils/sync/syncQueue';
import { SyncItemRow } from './SyncItemRow';

/** An import can queue thousands of seals. */
const MAX_ROW_COUNT = 30;

interface SyncItemSectionProps {
  title: string;
  syncState: SyncItem['syncState'];
  onOpenSeal(dossierId: string): void;
}

/** The queued items in `syncState`, with all the events on one row. Renders nothing without any. */
export function SyncItemSection({ title, syncState, onOpenSeal }: SyncItemSectionProps): ReactNode {
  const { t } = useTranslation();
  const queue = useAccountState((state) => state.syncItems);
  const items = sortForUpload(queue.filter((item) => item.syncState === syncState));
  if (items.length === 0) return null;
  const recordItems = items.filter((item) => item.kind !== 'event');
  const eventItems = items.filter((item) => item.kind === 'event');
  const eventRefusal = eventItems[0]?.refusalReason;
  const hiddenCount = recordItems.length - MAX_ROW_COUNT;
  return (
    <Section title={title}>
      <Card>
        {recordItems.slice(0, MAX_ROW_COUNT).map((item) => (
          <SyncItemRow key={item.id} item={item} onOpenSeal={onOpenSeal} />
        ))}
        {hiddenCount > 0 && (
          <ListRow icon="dots-horizontal" title={t('sync.otherItems', { count: hiddenCount })} />
        )}
        {eventItems.length > 0 && (
          <ListRow
            icon="history"
            title={t('sync.events', { count: eventItems.length })}
            titleVariant="bodyStrong"
            lines={[eventRefusal ? t(`sync.refusals.${eventRefusal}`) : t('sync.eventsDetail')]}
          />
        )}
      </Card>
    </Section>
  );
}
