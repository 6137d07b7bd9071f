import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { LocaleKey } from '../../locales/createI18n';
import { formatTimeOfDay, getIsoDate } from '../../utils/format/timestamp';
import { getPreviousDate, parseEventDate, resolveLocalTime } from '../../utils/parse/dateTime';
import type { ParseResult } from '../../utils/parse/parseResult';

interface DateTimeEntry {
  date: string | null;
  time: string | null;
  /** Which occurrence of a repeated hour was chosen. */
  occurrenceIndex: number | null;
}

interface DateTimeEditor extends DateTimeEntry {
  currentDate: string;
  previousDate: string;
  /** Null until the entry names exactly one past instant. */
  timestamp: string | null;
  errorKey: LocaleKey | null;
  isRepeatedHour: boolean;
  parseDate(text: string): ParseResult<string>;
  updateEntry(change: Partial<DateTimeEntry>): void;
}

function selectTimestamp(
  result: ParseResult<string[]> | null,
  occurrenceIndex: number | null,
): string | null {
  if (!result?.ok) return null;
  const index = result.value.length === 1 ? 0 : occurrenceIndex;
  return index === null ? null : (result.value[index] ?? null);
}

/** Calls `onChange` after each edit, with null for an invalid entry, so that leaving the screen loses nothing. */
export function useDateTimeEditor(
  initialTimestamp: string | null,
  onChange: (timestamp: string | null) => void,
  referenceTimestamp?: string | null,
): DateTimeEditor {
  const { clock } = useServices();
  const currentTimestamp = clock.getTimestamp();
  const [entry, setEntry] = useState<DateTimeEntry>({
    date: getIsoDate(initialTimestamp ?? referenceTimestamp ?? currentTimestamp),
    time: initialTimestamp && formatTimeOfDay(initialTimestamp),
    occurrenceIndex: null,
  });

  function resolveEntry({ date, time }: DateTimeEntry): ParseResult<string[]> | null {
    if (date === null || time === null) return null;
    return resolveLocalTime(date, time, {
      currentTimestamp: clock.getTimestamp(),
      getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
      initialTimestamp,
    });
  }

  function updateEntry(change: Partial<DateTimeEntry>): void {
    const newEntry = { ...entry, occurrenceIndex: null, ...change };
    setEntry(newEntry);
    onChange(selectTimestamp(resolveEntry(newEntry), newEntry.occurrenceIndex));
  }

  const result = resolveEntry(entry);
  return {
    ...entry,
    currentDate: getIsoDate(currentTimestamp),
    previousDate: getPreviousDate(currentTimestamp),
    timestamp: selectTimestamp(result, entry.occurrenceIndex),
    errorKey: result && !result.ok ? result.errorKey : null,
    isRepeatedHour: result?.ok === true && result.value.length > 1,
    // Midnight can pass between two renders.
    parseDate: (text) => parseEventDate(text, getIsoDate(clock.getTimestamp())),
    updateEntry,
  };
}
