import type { Language } from './languages';
import { en } from './locales/en';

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
} satisfies Partial<Record<Language, { translation: Translation }>>;
