import {resolve} from 'node:path';
import {expect, test} from 'vitest';
import {readSettings} from './settings';

test('unset and empty settings take defaults that listen on this machine only', () => {
  expect(readSettings({PORT: '', DATABASE_URL: ' '})).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    DATA_DIR: resolve('data'),
  });
});

test.each([
  [{PORT: 'eighty'}, 'PORT must be a whole number'],
  [{PORT: '70000'}, 'PORT must be a whole number'],
  [{DATA_DIR: 'node_modules/accessibility-audit/data'}, 'DATA_DIR must not be inside node_modules'],
  [
    {DATABASE_URL: 'mysql://root:hunter2@db/audit'},
    'DATABASE_URL must be a URL such as postgres://',
  ],
  [{SMTP_URL: 'smtp://user:hunter2@mail.example.org'}, 'SMTP_URL also needs SMTP_FROM'],
  [{S3_SECRET_ACCESS_KEY: 'hunter2'}, 'also needs S3_BUCKET_URL and S3_ACCESS_KEY_ID'],
  [{TLS_CERT_FILE: 'package.json'}, 'TLS_CERT_FILE also needs TLS_KEY_FILE'],
  [{TRUST_PROXY: 'true'}, 'TRUST_PROXY must list the addresses'],
  [{TILE_URL: 'https://tiles.example.org/'}, 'TILE_URL must be a template'],
  [{TILE_URL: 'https://a;script-src */{z}/{x}/{y}'}, 'TILE_URL must be a template'],
])('%j is refused by name, without its value', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
  expect(() => readSettings(environment)).not.toThrow('hunter2');
});
