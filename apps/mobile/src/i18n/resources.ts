import type { Language } from './languages';
import { en } from './locales/en';
import { hi } from './locales/hi';
import { kn } from './locales/kn';
import { mr } from './locales/mr';
import { ta } from './locales/ta';
import { te } from './locales/te';

/** The keys of `Texts`, with any string as each value. */
export type Translation<Texts = typeof en> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translation<Texts[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES = {
  en: { translation: en },
  hi: { translation: hi },
  kn: { translation: kn },
  mr: { translation: mr },
  ta: { translation: ta },
  te: { translation: te },
} satisfies Record<Language, { translation: Translation }>;
