import type { Locale } from 'date-fns';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { kn } from 'date-fns/locale/kn';
import { ta } from 'date-fns/locale/ta';
import { te } from 'date-fns/locale/te';
import type { Language } from './languages';

const MARATHI_MONTHS = [
  'जाने',
  'फेब्रु',
  'मार्च',
  'एप्रि',
  'मे',
  'जून',
  'जुलै',
  'ऑग',
  'सप्टें',
  'ऑक्टो',
  'नोव्हें',
  'डिसें',
] as const;
const MARATHI_WEEKDAYS = ['रवि', 'सोम', 'मंगळ', 'बुध', 'गुरु', 'शुक्र', 'शनि'] as const;

/** date-fns has no Marathi locale. This one has the abbreviated names that `formatDate` uses. */
const mr: Locale = {
  ...enIN,
  code: 'mr',
  localize: {
    ...enIN.localize,
    month: (monthIndex) => MARATHI_MONTHS[monthIndex],
    day: (dayIndex) => MARATHI_WEEKDAYS[dayIndex],
  },
};

/** Seven of the abbreviated Tamil weekdays do not fit side by side on a small screen. */
const taWithShortWeekdays: Locale = {
  ...ta,
  localize: { ...ta.localize, day: (dayIndex) => ta.localize.day(dayIndex, { width: 'short' }) },
};

/** The day periods of date-fns are formal words. Speakers of these languages write AM and PM. */
function applyEnglishDayPeriods(locale: Locale): Locale {
  return { ...locale, localize: { ...locale.localize, dayPeriod: enIN.localize.dayPeriod } };
}

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enIN,
  hi: applyEnglishDayPeriods(hi),
  kn: applyEnglishDayPeriods(kn),
  mr,
  ta: applyEnglishDayPeriods(taWithShortWeekdays),
  te: applyEnglishDayPeriods(te),
};
