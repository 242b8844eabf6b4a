import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {photoForm, plainJpeg} from '../../test/samples';
import {serverForTest} from '../../test/setup';

const DENIAL =
  '<?xml version="1.0"?><Error><Code>SignatureDoesNotMatch</Code><Message>No</Message>' +
  '<AWSAccessKeyId>the-key-id</AWSAccessKeyId></Error>';

test("the log has the bucket's error code, and nothing else that it said", async () => {
  const bucket = createServer((request, response) =>
    request.resume().on('end', () => response.writeHead(403).end(DENIAL)),
  );
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void bucket.close());
  const server = await serverForTest({
    environment: {
      S3_BUCKET_URL: `http://127.0.0.1:${(bucket.address() as AddressInfo).port}/photos`,
      S3_ACCESS_KEY_ID: 'the-key-id',
      S3_SECRET_ACCESS_KEY: 'wrong',
    },
  });
  const asha = await server.signUp();
  const form = photoForm({id: asha.id, auditId: asha.id}, await plainJpeg());
  expect((await asha.post('/photos', form)).status).toBe(500);
  expect(server.logs.join()).toContain('S3_403_SignatureDoesNotMatch');
  expect(server.logs.join()).not.toContain('the-key-id');
});
