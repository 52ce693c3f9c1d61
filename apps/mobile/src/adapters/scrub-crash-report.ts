import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';
// Console breadcrumbs hold the logged objects themselves, which can be cyclic.
const MAX_DEPTH = 6;

const PERSONAL_KEY_PATTERN = /phone|token|authorization|cookie|query|(lat|lng|latitude|longitude)$/i;

const QUERY_STRING_PATTERN = /(?<=\?)[^\s"'=]+=[^\s"']*/g;
const TOKEN_PATTERN = /(?<=Bearer )[^\s"']+|[\w-]{40,}/g;
const PHONE_PATTERN = /(?<![\w-])(\+?91[\s-]?|0)?[6-9]([\s-]?\d){9}(?![\w-])/g;
const COORDINATE_PATTERN = /(?<![\w.])-?\d{1,3}\.\d{3,}(?!\w)/g;

function scrubText(text: string): string {
  return [QUERY_STRING_PATTERN, TOKEN_PATTERN, COORDINATE_PATTERN, PHONE_PATTERN].reduce(
    (scrubbedText, pattern) => scrubbedText.replace(pattern, REDACTED),
    text,
  );
}

function scrubValue(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return scrubText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_DEPTH) return REDACTED;
  if (!Array.isArray(value)) return scrubObject(value, depth + 1);
  // A number in an array has no key that could identify it as a coordinate.
  return value.map((item) => (typeof item === 'number' ? REDACTED : scrubValue(item, depth + 1)));
}

function scrubObject<Value extends object>(value: Value, depth = 0): Value {
  const entries = Object.entries(value).map(([key, property]) => [
    key,
    PERSONAL_KEY_PATTERN.test(key) ? REDACTED : scrubValue(property, depth),
  ]);
  return Object.fromEntries(entries) as Value;
}

/** Removes phone numbers, tokens, coordinates and query strings. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb {
  return scrubObject(breadcrumb);
}

/** Scrubs the fields that can hold the app's data. Stack frames and debug ids stay, for symbolication. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { message, logentry, request, extra, contexts, tags, user, breadcrumbs, exception } = event;
  return {
    ...event,
    ...scrubObject({ message, logentry, request, extra, contexts, tags, user }),
    breadcrumbs: breadcrumbs?.map(scrubBreadcrumb),
    exception: exception && {
      values: exception.values?.map((entry) => ({ ...entry, value: entry.value && scrubText(entry.value) })),
    },
  };
}
