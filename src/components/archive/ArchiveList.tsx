import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Heading } from '../../../components/Heading';
import { SPACING } from '../../../components/theme/tokens';
import { useArchiveSearch } from '../../hooks/archive/useArchiveSearch';
import type { ArchiveItem } from '../../utils/archive/archiveItems';
import { buildArchiveRows } from '../../utils/archive/archiveRows';
import type { Outcome } from '../../utils/seal/v1/dossier';
import { ArchiveDateSheet } from './ArchiveDateSheet';
import { DossierRow, MonthRow } from './ArchiveListRow';
import { ArchiveSearchField } from './ArchiveSearchField';
import { OutcomeFilter } from './OutcomeFilter';

interface ArchiveListProps {
  items: ArchiveItem[];
  /** Shown between the title and the search field. */
  notice: ReactNode;
  onOpen(dossierId: string): void;
}

/** The archive by month. The search scrolls with it, to leave a small screen to the results. */
export function ArchiveList({ items, notice, onOpen }: ArchiveListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const result = useArchiveSearch(items, query, outcome);
  const rows = useMemo(() => buildArchiveRows(result.items), [result]);
  const hasResultCount = rows.length > 0 && (query !== '' || outcome !== null);

  function pickDate(dateQuery: string): void {
    setQuery(dateQuery);
    setIsPickingDate(false);
  }

  function clearSearch(): void {
    setQuery('');
    setOutcome(null);
  }

  const header = (
    <View style={styles.header}>
      <Heading>{t('archive.list.title')}</Heading>
      {notice}
      <ArchiveSearchField query={query} onChange={setQuery} onPickDate={() => setIsPickingDate(true)} />
      <OutcomeFilter outcome={outcome} onChange={setOutcome} />
      {hasResultCount && (
        <AppText variant="secondary" color="muted" aria-live="polite">
          {t(`archive.search.${result.isApproximate ? 'approximateCount' : 'exactCount'}`, {
            count: result.items.length,
          })}
        </AppText>
      )}
    </View>
  );

  const noResult = (
    <View style={styles.noResult}>
      <EmptyState
        icon="magnify"
        title={t('archive.search.noResultTitle')}
        message={t('archive.search.noResultMessage')}
      >
        <Button variant="text" label={t('archive.search.showAll')} onPress={clearSearch} />
      </EmptyState>
    </View>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === 'month' ? (
            <MonthRow isoMonth={row.isoMonth} />
          ) : (
            <DossierRow row={row} onOpen={onOpen} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={noResult}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isPickingDate && (
        <ArchiveDateSheet items={items} onPick={pickDate} onDismiss={() => setIsPickingDate(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  content: { paddingBottom: SPACING.xl },
  noResult: { padding: SPACING.gutter },
});
