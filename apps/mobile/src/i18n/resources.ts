import type { Language } from './languages';
import { en } from './locales/en';
import { ta } from './locales/ta';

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
  ta: { translation: ta },
} satisfies Partial<Record<Language, { translation: Translation }>>;
