import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/tipahiya',
  AUTH_SECRET: 'x'.repeat(32),
  SMS_GATEWAY_URL: 'http://localhost:13013/cgi-bin/sendsms',
};

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`setting ${name} is required`);
});

it.each([
  ['AUTH_SECRET', 'secret'],
  ['DATABASE_URL', 'mysql://localhost/tipahiya'],
  ['SMS_GATEWAY_URL', 'localhost:13013'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'loopback, nginx'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`setting ${name} is invalid`);
});

it('listens on loopback by default', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({ HOST: '127.0.0.1', METRICS_HOST: '127.0.0.1' });
});
