import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../../components/Heading';
import { ListRow } from '../../../components/ListRow';
import type { Status } from '../../../components/StatusTag';
import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { useColors } from '../../../components/theme/useColors';
import { type PublicationState, usePublicationState } from '../../hooks/archive/usePublicationState';
import type { ArchiveItem } from '../../utils/archive/archiveItems';
import type { ArchiveRow } from '../../utils/archive/archiveRows';
import { formatMonthName } from '../../utils/format/monthName';
import { describeIntervention, describeOutcome, describeTimeAndPlace } from './describeIntervention';

/** The outcome, followed by whatever sets the dossier apart. */
function describeStatus(t: TFunction, item: ArchiveItem, publicationState: PublicationState): Status {
  const { summary, correctionId, duplicateIds } = item;
  if (summary === null)
    return { icon: 'shield-alert-outline', color: 'danger', label: t('archive.tags.unverified') };
  if (correctionId !== null)
    return { icon: 'file-replace-outline', color: 'muted', label: t('archive.tags.superseded') };

  const outcome = describeOutcome(t, summary.outcome);
  const isDuplicate = duplicateIds.length > 0;
  const isRefused = publicationState === 'refused';
  const labels = [
    outcome.label,
    item.supersededToken !== null && t('archive.tags.correction'),
    isDuplicate && t('archive.tags.duplicate'),
    publicationState !== 'published' && t(isRefused ? 'archive.tags.phoneOnly' : 'archive.tags.pending'),
  ];
  const label = labels.filter(Boolean).join(' · ');
  if (isRefused) return { icon: 'cloud-alert-outline', color: 'danger', label };
  return isDuplicate ? { icon: 'content-duplicate', color: 'warning', label } : { ...outcome, label };
}

export function MonthRow({ isoMonth }: { isoMonth: string }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Heading level={2} variant="secondaryStrong" color="muted" style={styles.month}>
      {`${formatMonthName(isoMonth, i18n.language)} ${isoMonth.slice(0, 4)}`}
    </Heading>
  );
}

interface DossierRowProps {
  row: Extract<ArchiveRow, { kind: 'dossier' }>;
  onOpen(dossierId: string): void;
}

/** The list recycles its rows, so each draws its own part of the month's card. */
export function DossierRow({ row: { item, isFirst, isLast }, onOpen }: DossierRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const publicationState = usePublicationState(item.dossierId);
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <ListRow
        title={describeIntervention(t, item.summary)}
        titleVariant="section"
        titleColor={item.correctionId === null ? 'text' : 'muted'}
        lines={[describeTimeAndPlace(item)]}
        status={describeStatus(t, item, publicationState)}
        onPress={() => onOpen(item.dossierId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter, paddingBottom: SPACING.md },
  row: { marginHorizontal: SPACING.gutter, borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
