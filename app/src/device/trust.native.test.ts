import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {rootCertificates} from 'node:tls';

const source = (path: string) => readFileSync(`${__dirname}/../../android/app/src/${path}`, 'utf8');
const anchorsOf = (config: string) => config.match(/(?<=certificates src=")[^"]+/g);
const release = source('main/res/xml/network_security.xml');

test("Android trusts the user's authorities, and only a debug build allows plain HTTP", () => {
  const debug = source('debug/res/xml/network_security.xml');
  expect(source('main/AndroidManifest.xml')).toContain('Config="@xml/network_security"');
  expect(anchorsOf(release)).toEqual(['system', 'user', '@raw/isrg_root_x1', '@raw/isrg_root_x2']);
  expect(anchorsOf(debug)).toEqual(anchorsOf(release));
  expect(release).toContain('cleartextTrafficPermitted="false"');
});

test.each(['x1', 'x2'])("the shipped root %s is the one in Node's own store", name => {
  const shipped = new X509Certificate(source(`main/res/raw/isrg_root_${name}.pem`));
  expect(shipped.subject).toContain(`ISRG Root ${name.toUpperCase()}`);
  const known = rootCertificates.map(pem => new X509Certificate(pem).fingerprint256);
  expect(known).toContain(shipped.fingerprint256);
});
