import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useAccountState } from '../../hooks/useAccount';
import { type SyncItem, UPLOAD_REFUSALS } from '../../utils/sync/syncItem';
import { sortForUpload } from '../../utils/sync/syncQueue';
import { SyncItemRow } from './SyncItemRow';

/** An import can queue thousands of seals. */
const MAX_ROW_COUNT = 30;

/** One card for each reason of refusal, then the pending items. */
export function SyncItemList({ onOpenSeal }: { onOpenSeal(dossierId: string): void }): ReactNode {
  const { t } = useTranslation();
  const queue = sortForUpload(useAccountState((state) => state.syncItems));
  const pendingItems = queue.filter(({ syncState }) => syncState === 'pending');

  /** Returns an array, since a card draws its dividers between its direct children. */
  function renderRows(items: SyncItem[]): ReactNode[] {
    const recordItems = items.filter((item) => item.kind !== 'event');
    const hiddenCount = recordItems.length - MAX_ROW_COUNT;
    const eventCount = items.length - recordItems.length;
    return [
      ...recordItems
        .slice(0, MAX_ROW_COUNT)
        .map((item) => <SyncItemRow key={item.id} item={item} onOpenSeal={onOpenSeal} />),
      hiddenCount > 0 && (
        <ListRow key="hidden" icon="dots-horizontal" title={t('sync.otherItems', { count: hiddenCount })} />
      ),
      eventCount > 0 && (
        <ListRow
          key="events"
          icon="history"
          title={t('sync.events', { count: eventCount })}
          titleVariant="bodyStrong"
          lines={[t('sync.eventsDetail')]}
        />
      ),
    ];
  }

  return (
    <>
      {UPLOAD_REFUSALS.map((reason) => {
        const items = queue.filter(({ refusalReason }) => refusalReason === reason);
        if (items.length === 0) return null;
        const title = t('sync.badge.refused', { count: items.length });
        return (
          <Notice
            key={reason}
            tone="danger"
            icon="cloud-alert-outline"
            title={title}
            message={t(`sync.refusals.${reason}`)}
          >
            {renderRows(items)}
          </Notice>
        );
      })}
      {pendingItems.length > 0 && (
        <Section title={t('sync.pendingSection')}>
          <Card>{renderRows(pendingItems)}</Card>
        </Section>
      )}
    </>
  );
}
