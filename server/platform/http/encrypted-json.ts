import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import {z} from 'zod';

const algorithm = 'aes-256-gcm';

const encrypted = z.object({
  nonce: z.string(),
  data: z.string(),
  tag: z.string(),
});

function keyFrom(secret: string, nonce: string): Buffer {
  return createHmac('sha256', secret).update(nonce).digest();
}

/** Encrypts a JSON value, so that only whoever has the secret can read it. */
export function encryptJson(
  value: unknown,
  secret: string,
): z.output<typeof encrypted> {
  const nonce = randomBytes(12).toString('base64');
  const cipher = createCipheriv(algorithm, keyFrom(secret, nonce), nonce);
  const data = Buffer.concat([
    cipher.update(JSON.stringify(value)),
    cipher.final(),
  ]);
  const tag = cipher.getAuthTag();
  return {nonce, data: data.toString('base64'), tag: tag.toString('base64')};
}

export function decryptJson(stored: unknown, secret: string): unknown {
  const {nonce, data, tag} = encrypted.parse(stored);
  const cipher = createDecipheriv(algorithm, keyFrom(secret, nonce), nonce);
  cipher.setAuthTag(Buffer.from(tag, 'base64'));
  const json = Buffer.concat([cipher.update(data, 'base64'), cipher.final()]);
  return JSON.parse(json.toString());
}
