const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’]/g;
// Arabic-Indic, Persian, Devanagari, Bengali, Myanmar and full-width digits.
const NON_ASCII_DIGITS = /[٠-٩۰-۹०-९০-৯၀-၉０-９]/g;
const DIGIT_ZERO_CODES = [0xff10, 0x1040, 0x09e6, 0x0966, 0x06f0, 0x0660];

let nameCollator: Intl.Collator | undefined;

export function compareNames(firstName: string, secondName: string): number {
  nameCollator ??= new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
  return nameCollator.compare(firstName, secondName);
}

/** Removes case and accents. ASCII text skips `normalize`, which is a native call on Hermes. */
export function foldText(text: string): string {
  const unaccentedText = NON_ASCII.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '').replace(TYPOGRAPHIC_APOSTROPHES, "'")
    : text;
  return unaccentedText.toLowerCase();
}

/** Returns the folded ASCII words of `text`. A hyphen separates words. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z]+/g) ?? [];
}

/** Returns a predicate that is true for text containing every term of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const terms = foldText(query).match(/\S+/g);
  if (terms === null) {
    return () => true;
  }
  return text => {
    const foldedText = foldText(text);
    return terms.every(term => foldedText.includes(term));
  };
}

/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** `maxLength` counts code points. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? Array.from(text).slice(0, maxLength).join('') : text;
}

export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, digit => {
    const code = digit.charCodeAt(0);
    const zeroCode = DIGIT_ZERO_CODES.find(candidate => candidate <= code) ?? code;
    return String(code - zeroCode);
  });
}

/** Joins the non-empty `parts` of a metadata line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export type NameError = 'required' | 'tooLong';

export function validateName(name: string, maxLength: number): NameError | null {
  const characterCount = countCharacters(name.trim());
  if (characterCount === 0) {
    return 'required';
  }
  return characterCount > maxLength ? 'tooLong' : null;
}
