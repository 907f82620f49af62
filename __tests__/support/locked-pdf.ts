import {hash} from 'node:crypto';
import {PDFDocument, PDFHexString, PDFRawStream} from 'pdf-lib';

// The standard security handler, revision 2 (ISO 32000-1, 7.6.3).

const padding = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

const md5 = (...parts: Uint8Array[]) =>
  hash('md5', Buffer.concat(parts), 'buffer');

function rc4(key: Buffer, data: Uint8Array) {
  const state = Array.from({length: 256}, (_, index) => index);
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) % 256;
    [state[i], state[j]] = [state[j], state[i]];
  }
  let [i, j] = [0, 0];
  return Buffer.from(data).map(byte => {
    i = (i + 1) % 256;
    j = (j + state[i]) % 256;
    [state[i], state[j]] = [state[j], state[i]];
    // eslint-disable-next-line no-bitwise
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

/** With an empty password the file opens, and is only protected from changes. */
export async function locked(pdf: Uint8Array, password: string) {
  const document = await PDFDocument.load(pdf);
  const {context} = document;
  const [owner, id, permissions] = [
    Buffer.alloc(32, 1),
    Buffer.alloc(16, 2),
    Buffer.from('fcffffff', 'hex'),
  ];
  const padded = Buffer.concat([Buffer.from(password), padding], 32);
  const key = md5(padded, owner, permissions, id).subarray(0, 5);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      const salt = Buffer.alloc(5);
      salt.writeUIntLE(ref.objectNumber, 0, 3);
      context.assign(
        ref,
        PDFRawStream.of(
          object.dict,
          rc4(md5(key, salt).subarray(0, 10), object.contents),
        ),
      );
    }
  }
  const hex = (bytes: Uint8Array) =>
    PDFHexString.of(Buffer.from(bytes).toString('hex'));
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -4,
      O: hex(owner),
      U: hex(rc4(key, padding)),
    }),
  );
  return Buffer.from(await document.save({useObjectStreams: false}));
}
