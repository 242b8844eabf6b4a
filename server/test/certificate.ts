import {execFileSync, spawnSync} from 'node:child_process';
import {join} from 'node:path';

export const hasOpenssl = !spawnSync('openssl', ['version']).error;

/** Writes a self-signed certificate for 127.0.0.1, and gives the paths of its two files. */
export function makeCertificate(folder: string) {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], {stdio: 'ignore'});
  return {cert, key};
}
