import { LANGUAGES, type Language } from './languages';
import { RESOURCES } from './resources';

const SCRIPT_PATTERNS: Record<Language, RegExp> = {
  en: /\p{Script=Latin}/u,
  hi: /\p{Script=Devanagari}/u,
  kn: /\p{Script=Kannada}/u,
  mr: /\p{Script=Devanagari}/u,
  ta: /\p{Script=Tamil}/u,
  te: /\p{Script=Telugu}/u,
};
const PLACEHOLDER_PATTERN = /{{.*?}}/g;
/** Names, abbreviations and one Android setting, which every language writes in Latin letters. */
const LATIN_TERM_PATTERN =
  /\b(Tipahiya|OpenStreetMap|GeoNames|OurAirports|ODbL|CC BY|Expo Go|AC|GPS|OTP|SMS|Unrestricted)\b/g;
const VEHICLE_NO_PATTERN = /[A-Z]{2} \d{2} [A-Z]{2} \d{4}/g;

function flattenTexts(node: object | string, path: string[] = []): { key: string; text: string }[] {
  if (typeof node === 'string') return [{ key: path.join('.'), text: node }];
  return Object.entries(node).flatMap(([name, child]) => flattenTexts(child, [...path, name]));
}

function listTexts(language: Language) {
  return flattenTexts(RESOURCES[language].translation);
}

function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listTexts(language).map(({ key, text }) => [key, text.match(PLACEHOLDER_PATTERN)?.sort() ?? []]),
  );
}

function getKeysWithAppName(language: Language) {
  return new Set(listTexts(language).flatMap(({ key, text }) => (text.includes('Tipahiya') ? key : [])));
}

/** Returns the letters and combining marks of `text` outside placeholders, Latin terms and vehicle numbers. */
function listTranslatableLetters(text: string): string[] {
  const translatableText = text
    .replace(PLACEHOLDER_PATTERN, '')
    .replace(LATIN_TERM_PATTERN, '')
    .replace(VEHICLE_NO_PATTERN, '');
  return translatableText.match(/[\p{Letter}\p{Mark}]/gu) ?? [];
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  it('has the keys of English, each with the same placeholders', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('keeps the name Tipahiya wherever English has it', () => {
    expect(getKeysWithAppName(language)).toEqual(getKeysWithAppName('en'));
  });
});

describe.each(LANGUAGES)('the %s locale', (language) => {
  const texts = listTexts(language);

  it('has no empty text', () => {
    expect(texts.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  it('has only letters of its own script', () => {
    const invalidTexts = texts.filter(({ text }) =>
      listTranslatableLetters(text).some((letter) => !SCRIPT_PATTERNS[language].test(letter)),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('has only ASCII digits', () => {
    expect(texts.filter(({ text }) => /(?![0-9])\p{Decimal_Number}/u.test(text))).toEqual([]);
  });

  it('has a different text for each quick message', () => {
    const phrases = Object.values(RESOURCES[language].translation.common.phrases);

    expect([...new Set(phrases)]).toEqual(phrases);
  });
});
