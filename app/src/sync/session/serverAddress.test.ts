import {expect, test} from 'vitest';
import {readServerAddress} from './serverAddress';

test.each([
  'audit.example.org',
  ' Audit.Example.org/ ',
  'HTTPS://audit.example.org:443',
  'https://audit.example.org/locations/7?x=1#top',
  '\u200eaudit.example.org\n',
])('%j is the same server', typed => {
  expect(readServerAddress(typed, ['https'])).toEqual({url: 'https://audit.example.org'});
});

test.each([
  '',
  'audit example.org',
  'asha@example.org',
  'https://audit.example.org@other.test',
  'ftp://audit.example.org',
  'https:/audit.example.org',
])('%j is not an address', typed => {
  expect(readServerAddress(typed, ['https'])).toEqual({problem: 'not_an_address'});
});

test('plain HTTP is for the builds that allow it', () => {
  expect(readServerAddress('http://10.0.2.2:3000', ['https'])).toEqual({problem: 'not_secure'});
  expect(readServerAddress('http://10.0.2.2:३०००', ['https', 'http'])).toEqual({
    url: 'http://10.0.2.2:3000',
  });
});
