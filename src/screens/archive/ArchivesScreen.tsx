import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ArchiveList } from '../../components/archive/ArchiveList';
import { ArchivePlaceholder } from '../../components/archive/ArchivePlaceholder';
import { TabHeader } from '../../components/shell/TabHeader';
import { RestoreProgress } from '../../components/sync/RestoreProgress';
import { useArchive } from '../../hooks/archive/useArchive';

export function ArchivesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const archive = useArchive();

  if (archive.status === 'ready' && archive.items.length > 0) {
    return (
      <Screen header={<TabHeader />} hasTabBar isScrollable={false}>
        <ArchiveList
          items={archive.items}
          notice={<RestoreProgress />}
          onOpen={(dossierId) => navigation.navigate('ArchiveDetail', { dossierId })}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<TabHeader />} hasTabBar title={t('archive.list.title')}>
      <RestoreProgress />
      {archive.status !== 'ready' && <ArchivePlaceholder archive={archive} />}
      {archive.status === 'ready' && archive.isComplete && (
        <EmptyState
          icon="archive-outline"
          title={t('archive.list.emptyTitle')}
          message={t('archive.list.emptyMessage')}
        >
          <Button
            variant="text"
            label={t('archive.list.showDrafts')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
