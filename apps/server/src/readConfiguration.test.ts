import { expect, test } from 'vitest';
import { readConfiguration } from './readConfiguration.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/dog_walker',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'hello@example.com',
  MASTER_KEY: 'ab'.repeat(32),
  PUBLIC_URL: 'https://example.com/',
};

test.each(Object.keys(environment))('names a missing %s', (variable) => {
  expect(() => readConfiguration({ ...environment, [variable]: '' })).toThrow(`${variable} is not set`);
});

test('names an invalid variable without its value', () => {
  expect(() => readConfiguration({ ...environment, MASTER_KEY: 'secret' })).toThrow(
    /^Invalid configuration: MASTER_KEY: must be 64 hexadecimal characters \(openssl rand -hex 32\)$/,
  );
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(readConfiguration(environment).PUBLIC_URL).toBe('https://example.com');
});
