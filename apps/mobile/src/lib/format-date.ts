import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALES } from '@/i18n/date-locales';
import type { Language } from '@/i18n/languages';

const DATE_PATTERNS = {
  dateTime: 'd MMM yyyy, h:mm a',
  date: 'd MMM yyyy',
  time: 'h:mm a',
  weekday: 'EEE',
};

/** Formats a timestamp in the phone's time zone. A date without a time stays on its calendar day. */
export function formatDate(isoDate: string, style: keyof typeof DATE_PATTERNS, language: Language): string {
  return format(parseISO(isoDate), DATE_PATTERNS[style], { locale: DATE_LOCALES[language] });
}
