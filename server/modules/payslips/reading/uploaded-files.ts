import {open, readFile, stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import iconv from 'iconv-lite';
import yauzl, {type Entry, type ZipFile} from 'yauzl';
import {payslipLimits} from '../../../../contract/payslips.ts';
import {brokenRule, tooLarge} from '../../../platform/http/refusal.ts';
import {Unreadable} from './open-pdf.ts';

export interface Source {
  name: string;
  path: string;
}

/** A file as it was uploaded, or one inside an uploaded ZIP. */
export interface UploadedPdf {
  name: string;
  size: number;
  read(): Promise<Buffer>;
}

const systemClutter =
  /(^|\/)(__MACOSX\/|\.[^/]*$|Thumbs\.db$|desktop\.ini$)|\/$/i;

const megabytes = (bytes: number): number => bytes / 1024 / 1024;

function checkFileCount(count: number): void {
  if (count > payslipLimits.files) {
    throw tooLarge({
      en: `The upload holds more than ${payslipLimits.files} files.`,
      tr: `Yüklemede ${payslipLimits.files} dosyadan fazlası var.`,
    });
  }
}

function checkSizes(files: UploadedPdf[]): void {
  const {pdfBytes, unpackedBytes} = payslipLimits;
  if (files.reduce((sum, file) => sum + file.size, 0) > unpackedBytes) {
    throw tooLarge({
      en: `Unpacked, the upload is larger than ${megabytes(unpackedBytes)} MB.`,
      tr: `Yüklemenin açılmış hâli ${megabytes(unpackedBytes)} MB sınırını aşıyor.`,
    });
  }
  const large = files.find(file => file.size > pdfBytes);
  if (large) {
    throw tooLarge({
      en: `${large.name} is larger than ${megabytes(pdfBytes)} MB. Split it into smaller files.`,
      tr: `${large.name} ${megabytes(pdfBytes)} MB sınırını aşıyor. Daha küçük dosyalara bölün.`,
    });
  }
}

async function isZip(path: string): Promise<boolean> {
  const handle = await open(path);
  const start = Buffer.alloc(2);
  await handle.read(start, 0, 2, 0).finally(() => handle.close());
  return start.toString('latin1') === 'PK';
}

/** Windows writes names in the system's DOS code page; others mark them UTF-8. */
function nameOf(entry: Entry): string {
  const marked = Math.floor(entry.generalPurposeBitFlag / 0x800) % 2 === 1;
  const fromDos = entry.versionMadeBy < 0x100;
  return iconv
    .decode(entry.fileNameRaw, fromDos && !marked ? 'cp857' : 'utf8')
    .replaceAll('\0', '')
    .replaceAll('\\', '/')
    .slice(-255);
}

/** Sizes come from the ZIP's index, and yauzl stops an entry that is larger than the index says. */
async function filesIn(zip: ZipFile): Promise<UploadedPdf[]> {
  const files: UploadedPdf[] = [];
  for await (const entry of zip.eachEntry()) {
    const name = nameOf(entry);
    if (!systemClutter.test(name)) {
      files.push({
        name,
        size: entry.uncompressedSize,
        async read() {
          if (entry.isEncrypted()) {
            throw new Unreadable('locked');
          }
          return buffer(await zip.openReadStreamPromise(entry));
        },
      });
    }
  }
  return files;
}

function damagedZip(name: string): never {
  throw brokenRule('damaged', {
    en: `${name}: the ZIP is damaged or incomplete. Make it again.`,
    tr: `${name}: ZIP dosyası bozuk ya da eksik. Yeniden oluşturun.`,
  });
}

/** Lists every file of an upload, and checks the limits before unpacking any. */
export async function withUploadedFiles<Result>(
  sources: Source[],
  work: (files: UploadedPdf[]) => Promise<Result>,
): Promise<Result> {
  const zips: ZipFile[] = [];
  const groups: UploadedPdf[][] = [];
  let count = 0;
  try {
    for (const {name, path} of sources) {
      if (await isZip(path)) {
        const zip = await yauzl
          .openPromise(path, {autoClose: false, decodeStrings: false})
          .catch(() => damagedZip(name));
        zips.push(zip);
        checkFileCount((count += zip.entryCount));
        groups.push(await filesIn(zip).catch(() => damagedZip(name)));
      } else {
        checkFileCount((count += 1));
        groups.push([
          {name, size: (await stat(path)).size, read: () => readFile(path)},
        ]);
      }
    }
    checkSizes(groups.flat());
    return await work(groups.flat());
  } finally {
    zips.forEach(zip => zip.close());
  }
}
