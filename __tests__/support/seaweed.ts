import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {AwsClient} from 'aws4fetch';
import {freePort} from '../../scripts/free-port.ts';
import {eventually} from './eventually.ts';
import {scratchFolder, stopAtEnd} from './processes.ts';

/** A real S3 server on loopback that checks signatures. Gives an S3_URL. */
export async function startSeaweed(program: string) {
  const folder = await scratchFolder();
  const [accessKey, secretKey] = ['workspace', 'fictional/secret'];
  const config = path.join(folder, 's3.json');
  const identity = {
    name: 'workspace',
    credentials: [{accessKey, secretKey}],
    actions: ['Admin', 'Read', 'Write'],
  };
  await writeFile(config, JSON.stringify({identities: [identity]}));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const options = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 30,
    'volume.minFreeSpace': '100MiB',
  };
  const args = Object.entries(options).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const child = spawn(program, ['server', ...args], {
    cwd: folder,
    stdio: 'ignore',
  });
  const closed = once(child, 'close');
  stopAtEnd({stop: async () => child.kill('SIGKILL') && closed});

  const bucket = `127.0.0.1:${ports['s3.port']}/workspace`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  await eventually(async () => {
    await client.fetch(`http://${bucket}`, {method: 'PUT'});
    assert.ok(
      (
        await client.fetch(`http://${bucket}/ready`, {
          method: 'PUT',
          body: 'x'.repeat(5000),
        })
      ).ok,
    );
  });
  return `http://${accessKey}:${encodeURIComponent(secretKey)}@${bucket}`;
}
