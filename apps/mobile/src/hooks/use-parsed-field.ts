import type { ParseResult } from '@tipahiya/shared';
import { useState } from 'react';

export interface ParsedField<Reason extends string> {
  text: string;
  /** Also clears `refusalReason`. */
  setText: (text: string) => void;
  refusalReason: Reason | null;
  /** Returns the parsed value, or sets `refusalReason` and returns null. */
  parseText: () => string | null;
}

/** Holds a text field that is checked on submission by one of the parsers that the server also uses. */
export function useParsedField<Reason extends string>(
  parse: (input: string) => ParseResult<Reason>,
  initialText = '',
): ParsedField<Reason> {
  const [text, setText] = useState(initialText);
  const [refusalReason, setRefusalReason] = useState<Reason | null>(null);

  return {
    text,
    refusalReason,
    setText(nextText) {
      setText(nextText);
      setRefusalReason(null);
    },
    parseText() {
      const result = parse(text);
      setRefusalReason(result.success ? null : result.reason);
      return result.success ? result.value : null;
    },
  };
}
