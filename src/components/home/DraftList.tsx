import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useDraftList } from '../../hooks/home/useDraftList';
import type { DraftDossier } from '../../utils/dossier/schema';
import { formatTimestamp } from '../../utils/format/timestamp';
import { describeDraftStatus } from '../dossier/describeDraftStatus';

export function DraftList({ onOpen }: { onOpen(dossier: DraftDossier): void }): ReactNode {
  const { t } = useTranslation();
  const drafts = useDraftList();
  if (drafts.length === 0) {
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      />
    );
  }
  return drafts.map(({ dossier, isFromOtherDevice, isAlreadySealed }) => (
    <Card key={dossier.id}>
      <ListRow
        title={dossier.deathCity.name.trim() || t('home.unknownCity')}
        titleVariant="bodyStrong"
        lines={[
          dossier.address,
          dossier.callTime === null
            ? ''
            : t('home.callTime', { callTime: formatTimestamp(dossier.callTime) }),
          isFromOtherDevice ? t('home.otherDevice') : '',
        ]}
        status={
          isAlreadySealed
            ? { icon: 'lock-outline', color: 'muted', label: t('home.alreadySealed') }
            : describeDraftStatus(t, dossier)
        }
        onPress={() => onOpen(dossier)}
      />
    </Card>
  ));
}
