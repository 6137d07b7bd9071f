/** Formats `YYYY-MM-DD`, `YYYY-MM` or `YYYY` as `DD/MM/YYYY`, `MM/YYYY` or `YYYY`. */
export function formatPartialDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('/');
}
