import type { City } from '../seal/v1/fields';

// The Breton letter c'h (Penmarc'h) does not end a word.
const WORD = /(?:c['’]h|[\p{L}\p{M}\p{N}])+/gu;
const PARTICLE = /^(à|aux?|d|de|des|devant|di|du|en|ès|et|l|la|les?|lès|lez|près|sous|sur)$/;

function collapseSpaces(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function formatSurname(text: string): string {
  return collapseSpaces(text).toUpperCase();
}

export function formatFirstNames(text: string): string {
  return collapseSpaces(text).toLowerCase().replace(WORD, capitalizeWord);
}

/** Capitalises each word, except a French particle that stands between two other words. */
export function formatCityName(text: string): string {
  const name = collapseSpaces(text).toLowerCase();
  return name.replace(WORD, (word: string, index: number) => {
    const isInnerWord = index > 0 && index + word.length < name.length;
    return isInnerWord && PARTICLE.test(word) ? word : capitalizeWord(word);
  });
}

/** The name as it prints: unchanged when picked from the official list, formatted otherwise. */
export function formatCity(city: City): string {
  return city.isListed ? city.name : formatCityName(city.name);
}

/** The name as typed and its postcode, for screens: `Saint-Flour (15100)`. */
export function formatCityWithPostcode({ name, postcode }: Pick<City, 'name' | 'postcode'>): string {
  return name && postcode ? `${name} (${postcode})` : name || postcode;
}
