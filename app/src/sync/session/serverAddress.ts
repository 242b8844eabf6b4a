import {toAsciiDigits} from '@audit/core';

const ADDRESS = /^(?:([a-z]+):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+])(:\d{1,5})?(?:[/?#]|$)/;
const DEFAULT_PORTS: Record<string, string> = {https: ':443', http: ':80'};

export type AddressReading = {url: string} | {problem: 'not_an_address' | 'not_secure'};

/** Reads a server's address as people type or paste it. A link to any of its pages will do. */
export function readServerAddress(typed: string, schemes: readonly string[]): AddressReading {
  const text = toAsciiDigits(
    typed
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  );
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(text) ?? [];
  if (!host || !DEFAULT_PORTS[scheme]) return {problem: 'not_an_address'};
  if (!schemes.includes(scheme)) return {problem: 'not_secure'};
  return {url: `${scheme}://${host}${port === DEFAULT_PORTS[scheme] ? '' : port}`};
}
