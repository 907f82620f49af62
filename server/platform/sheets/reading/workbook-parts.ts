import {posix} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {SaxesParser} from 'saxes';
import yauzl from 'yauzl';
import {importLimits} from '../../../../contract/sheet-import.ts';
import {tooLarge} from '../../http/refusal.ts';
import {damaged} from './file-faults.ts';

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace prefix, which each program chooses for itself. */
export interface XmlVisitor {
  open?(name: string, attributes: Attributes): void;
  /** `text` is what stood in the element after its last child. */
  close?(name: string, text: string): void;
}

export interface Link {
  id: string;
  /** The last word of the relationship's type, such as "worksheet". */
  type: string;
  part: string;
}

const maxParts = 10_000;

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function keyOf(part: string): string {
  return part.replace(/^\//, '').toLowerCase();
}

/** The XML files inside an XLSX file. */
export class WorkbookParts {
  private constructor(
    private readonly zip: yauzl.ZipFile,
    private readonly entries: Map<string, yauzl.Entry>,
  ) {}

  /** Refuses by the sizes in the index, before anything is unpacked. */
  static async open(bytes: Buffer): Promise<WorkbookParts> {
    const zip = await yauzl.fromBufferPromise(bytes);
    const entries = new Map<string, yauzl.Entry>();
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      entries.set(keyOf(entry.fileName), entry);
      unpacked += entry.uncompressedSize;
      if (unpacked > importLimits.unpackedBytes || zip.entryCount > maxParts) {
        const megabytes = importLimits.unpackedBytes / 1024 / 1024;
        throw tooLarge({
          en: `Unpacked, the workbook is larger than ${megabytes} MB.`,
          tr: `Çalışma kitabının açılmış hâli ${megabytes} MB sınırını aşıyor.`,
        });
      }
    }
    return new WorkbookParts(zip, entries);
  }

  has(part: string): boolean {
    return this.entries.has(keyOf(part));
  }

  async visit(part: string, visitor: XmlVisitor): Promise<void> {
    const entry = this.entries.get(keyOf(part));
    if (!entry) {
      throw damaged;
    }
    const bytes = await buffer(await this.zip.openReadStreamPromise(entry));
    const parser = new SaxesParser({position: false, xmlns: false} as const);
    let text = '';
    parser.on('opentag', ({name, attributes}) => {
      text = '';
      visitor.open?.(localName(name), attributes);
    });
    parser.on('text', more => (text += more));
    parser.on('cdata', more => (text += more));
    parser.on('closetag', ({name}) => {
      visitor.close?.(localName(name), text);
      text = '';
    });
    parser.write(bytes.toString()).close();
  }

  /** The parts that a part refers to. The empty name stands for the file itself. */
  async linksOf(part: string): Promise<Link[]> {
    const {dir, base} = posix.parse(part);
    const links: Link[] = [];
    await this.visit(posix.join(dir, '_rels', `${base}.rels`), {
      open(name, {Id = '', Type = '', Target = ''}) {
        if (name === 'Relationship') {
          links.push({
            id: Id,
            type: posix.basename(Type),
            part: posix.resolve('/', dir, Target.replaceAll('\\', '/')),
          });
        }
      },
    });
    return links;
  }
}
