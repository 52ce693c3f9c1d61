import { expect, it } from 'vitest';
import { parseComment, parseLabel } from './text.ts';

it('trims a label and collapses its white space', () => {
  expect(parseLabel('  My \n office ')).toEqual({ success: true, value: 'My office' });
});

it('normalises a label to NFC', () => {
  expect(parseLabel('Cafe\u0301')).toEqual({ success: true, value: 'Caf\u00E9' });
});

it('replaces the characters that PostgreSQL cannot store', () => {
  expect(parseLabel('a\u0000b\uD800c')).toEqual({ success: true, value: 'a b c' });
});

it('removes the direction marks of pasted text', () => {
  expect(parseLabel('\u202AHome\u202C\u200E')).toEqual({ success: true, value: 'Home' });
});

it('keeps the zero-width joiners that Indian scripts use', () => {
  expect(parseLabel('ಬಸ್\u200Cಸ್ಟಾಪ್')).toEqual({ success: true, value: 'ಬಸ್\u200Cಸ್ಟಾಪ್' });
});

it('counts the length limit in code points', () => {
  expect(parseLabel('🏠'.repeat(40)).success).toBe(true);
  expect(parseLabel('🏠'.repeat(41))).toEqual({ success: false, reason: 'too_long' });
});

it('refuses a label of white space', () => {
  expect(parseLabel(' \u200B ')).toEqual({ success: false, reason: 'empty' });
});

it('keeps the line breaks of a comment', () => {
  expect(parseComment('Clean auto. \r\nPolite driver.\n')).toEqual({
    success: true,
    value: 'Clean auto.\nPolite driver.',
  });
});
