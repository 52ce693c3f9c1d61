import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createArrivedSms, createCancelledSms, createSignInSms } from './sms-messages.ts';

const GUIDE_FILE = new URL('../../../../docs/operator-guide.md', import.meta.url);
const PHONE = '+919845012345';
const DLT_VARIABLE = '{#var#}';

it.each([
  createSignInSms(PHONE, DLT_VARIABLE),
  createArrivedSms(PHONE, DLT_VARIABLE),
  createCancelledSms(PHONE),
])('keeps the $kind text equal to the DLT template that operators register', async ({ text }) => {
  expect(await readFile(GUIDE_FILE, 'utf8')).toContain(`\`${text}\``);
});
