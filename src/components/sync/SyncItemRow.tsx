import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useAccountState } from '../../hooks/useAccount';
import { formatTimestamp } from '../../utils/format/timestamp';
import type { SyncItem } from '../../utils/sync/syncItem';
import { isAwaitingOriginal } from '../../utils/sync/syncQueue';

type RecordItem = Exclude<SyncItem, { kind: 'event' }>;

const ICONS_BY_KIND: Record<RecordItem['kind'], IconName> = {
  profile: 'account-outline',
  draft: 'file-document-edit-outline',
  deletion: 'trash-can-outline',
  seal: 'check-decagram-outline',
};

interface SyncItemRowProps {
  item: RecordItem;
  onOpenSeal(dossierId: string): void;
}

export function SyncItemRow({ item, onOpenSeal }: SyncItemRowProps): ReactNode {
  const { t } = useTranslation();
  const draft = useAccountState((state) => state.drafts[item.id]?.dossier);
  const entry = useAccountState((state) =>
    state.archiveEntries.find(({ dossierId }) => dossierId === item.id),
  );
  const isBlockedByOriginal = useAccountState((state) => isAwaitingOriginal(state.syncItems, item));
  const isSeal = item.kind === 'seal';
  const color = item.syncState === 'error' ? 'danger' : 'warning';
  return (
    <ListRow
      icon={ICONS_BY_KIND[item.kind]}
      iconColor={isSeal ? 'seal' : 'primary'}
      title={t(`sync.kinds.${isSeal && item.supersededToken !== null ? 'correction' : item.kind}`)}
      titleVariant="bodyStrong"
      lines={[
        draft?.deathCity.name ?? entry?.summary?.cityName ?? '',
        draft?.callTime ? t('sync.calledAt', { time: formatTimestamp(draft.callTime) }) : '',
        entry ? t('sync.sealedAt', { time: formatTimestamp(entry.sealedAt) }) : '',
        isBlockedByOriginal ? t('sync.awaitingOriginal') : '',
      ]}
      status={isSeal ? { icon: 'cellphone', label: t('sync.onlyOnThisPhone'), color } : undefined}
      onPress={isSeal ? () => onOpenSeal(item.id) : undefined}
    />
  );
}
