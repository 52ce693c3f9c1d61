import {
  MAX_ADDRESS_NOTE_LENGTH,
  MAX_ADDRESS_TEXT_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_FARE_RUPEES,
  MAX_FAVOURITE_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_ROUTE_DISTANCE_KM,
  MIN_FARE_RUPEES,
  SIGN_IN_CODE_LENGTH,
} from '@tipahiya/shared';
import { createInstance, type i18n } from 'i18next';
import type { KeyValueStorage } from '@/device/storage';
import { formatRupees } from '@/lib/format';
import { loadPersistedStore } from '@/stores/persisted-store';
import { DEFAULT_LANGUAGE, getLanguage, selectLanguage, type Language } from './languages';
import { RESOURCES } from './resources';

/** Placeholders that any text can use without its caller passing them. */
const LIMIT_VARIABLES = {
  codeLength: SIGN_IN_CODE_LENGTH,
  minFare: formatRupees(MIN_FARE_RUPEES),
  maxFare: formatRupees(MAX_FARE_RUPEES),
  maxRouteKm: MAX_ROUTE_DISTANCE_KM,
  maxFavouriteCount: MAX_FAVOURITE_COUNT,
  maxNameLength: MAX_NAME_LENGTH,
  maxLabelLength: MAX_LABEL_LENGTH,
  maxAddressLength: MAX_ADDRESS_TEXT_LENGTH,
  maxNoteLength: MAX_ADDRESS_NOTE_LENGTH,
  maxCommentLength: MAX_COMMENT_LENGTH,
};

/**
 * Hermes has no Intl.PluralRules. i18next then selects `_one` for a count of 1 and `_other` for the rest, which
 * suits whole numbers in all six languages. A language with more plural forms would need a polyfill.
 */
export function createI18n(deviceLanguageCodes: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: selectLanguage(deviceLanguageCodes),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false, defaultVariables: LIMIT_VARIABLES },
  });
  return instance;
}

/** Applies the language that the user chose, if any, and stores each later choice. */
export async function startLanguagePersistence(instance: i18n, storage: KeyValueStorage): Promise<void> {
  const store = await loadPersistedStore<{ language: Language | null }>({
    storage,
    key: 'language',
    formatVersion: 1,
    initialState: { language: null },
  });
  const { language } = store.getState();
  if (language !== null) await instance.changeLanguage(language);
  instance.on('languageChanged', () => store.setState({ language: getLanguage(instance) }));
}
