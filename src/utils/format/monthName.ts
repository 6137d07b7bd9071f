import { capitalizeWord } from './names';

/** Names the month of `YYYY-MM` in `language`, with an initial capital: `Janvier`. */
export function formatMonthName(isoMonth: string, language: string): string {
  const date = new Date(`${isoMonth}-15T00:00:00Z`);
  return capitalizeWord(new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' }).format(date));
}
