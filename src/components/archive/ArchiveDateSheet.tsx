import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import type { ArchiveItem } from '../../utils/archive/archiveItems';
import { listArchivePeriods, type PeriodUnit } from '../../utils/archive/archiveRows';
import { formatMonthName } from '../../utils/format/monthName';
import { formatPartialDate } from '../../utils/format/partialDate';

interface ArchiveDateSheetProps {
  /** Newest first. */
  items: ArchiveItem[];
  /** Receives the date as it would be typed: `2027`, `01/2027` or `10/01/2027`. */
  onPick(query: string): void;
  onDismiss(): void;
}

/** Picks a year, a month or a day among those that hold a dossier. */
export function ArchiveDateSheet({ items, onPick, onDismiss }: ArchiveDateSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [period, setPeriod] = useState(items[0]?.listedAt.slice(0, 4) ?? '');
  const [year = '', month] = period.split('-');
  const query = formatPartialDate(period);

  function renderChoices(
    unit: PeriodUnit,
    parentPeriod: string,
    getLabel: (value: string) => string,
  ): ReactNode {
    const label = t(`archive.datePicker.${unit}`);
    const values = listArchivePeriods(items, unit, parentPeriod);
    return (
      <Section title={label}>
        <ChoiceChips
          label={label}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={values.find((value) => period.startsWith(value)) ?? null}
          onChange={setPeriod}
        />
      </Section>
    );
  }

  return (
    <Sheet title={t('archive.search.pickDate')} onDismiss={onDismiss}>
      {renderChoices('year', '', (isoYear) => isoYear)}
      {renderChoices('month', year, (isoMonth) => formatMonthName(isoMonth, i18n.language))}
      {month !== undefined && renderChoices('day', `${year}-${month}`, (isoDate) => isoDate.slice(-2))}
      <Button label={t('archive.datePicker.confirm', { date: query })} onPress={() => onPick(query)} />
    </Sheet>
  );
}
