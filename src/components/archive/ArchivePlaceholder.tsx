import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import type { Archive } from '../../hooks/archive/useArchive';

/** Stands in for content that needs the archive, while it loads or when it cannot be read. */
export function ArchivePlaceholder({ archive }: { archive: Archive }): ReactNode {
  const { t } = useTranslation();
  if (archive.status !== 'failed') return <LoadingState label={t('archive.list.loading')} />;
  return (
    <EmptyState
      icon="archive-alert-outline"
      iconColor="danger"
      title={t('archive.list.failedTitle')}
      message={t('archive.list.failedMessage')}
    >
      <Button variant="text" label={t('common.retry')} onPress={archive.reload} />
    </EmptyState>
  );
}
