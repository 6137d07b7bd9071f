/** Formats `YYYY-MM-DD`, `YYYY-MM` or `YYYY` as `DD/MM/YYYY`, `MM/YYYY` or `YYYY`. */
export function formatBirthDate(birthDate: string): string {
  return birthDate.split('-').reverse().join('/');
}
