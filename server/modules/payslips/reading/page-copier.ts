import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
  type PDFPage,
  type PDFPageLeaf,
} from 'pdf-lib';

// A library's page copy follows every reference, and payroll programs often
// give all pages one resource list, one form or links to each other. This copy
// takes only what the page draws.

const key = PDFName.of;

const pageKeys = ['MediaBox', 'CropBox', 'Rotate', 'UserUnit', 'Group'];

/** Entries that draw nothing and can lead to the rest of the document. */
const leadingAway = new Set(
  [
    'Parent',
    'Metadata',
    'PieceInfo',
    'StructParent',
    'StructParents',
    'Alternates',
    'AF',
    'OPI',
    'Ref',
    'PtData',
  ].map(key),
);

const documentStructure = new Set<PDFObject | undefined>(
  ['Catalog', 'Pages', 'Page', 'Annot', 'StructElem', 'Filespec'].map(key),
);

const hiddenFlag = 2;
const namePattern = /\/([^\s\0/[\]()<>{}%]+)([\s\0]+Do\b)?/g;

function dictAt(dict: PDFDict | undefined, name: string): PDFDict | undefined {
  const value = dict?.lookup(key(name));
  return value instanceof PDFDict ? value : undefined;
}

function itemsOf(value: PDFObject | undefined): PDFObject[] {
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return value ? [value] : [];
}

/** Throws when a stream is missing or cannot be unpacked. */
function operatorsOf(source: PDFContext, streams: PDFObject[]): string {
  return streams
    .map(item => {
      const stream = source.lookup(item);
      if (!(stream instanceof PDFRawStream)) {
        throw new Error('A page refers to content that the file lacks');
      }
      return Buffer.from(decodePDFRawStream(stream).decode()).toString(
        'latin1',
      );
    })
    .join('\n');
}

/** The look of a filled field or a stamp. Links and comments have none. */
function appearanceOf(annotation: PDFDict): PDFRawStream | undefined {
  const flags = annotation.lookup(key('F'));
  const state = annotation.lookup(key('AS'));
  const normal = dictAt(annotation, 'AP')?.lookup(key('N'));
  const shown =
    normal instanceof PDFDict && state instanceof PDFName
      ? normal.lookup(state)
      : normal;
  const hidden =
    flags instanceof PDFNumber &&
    Math.floor(flags.asNumber() / hiddenFlag) % 2 === 1;
  return shown instanceof PDFRawStream && !hidden ? shown : undefined;
}

class Copier {
  private readonly copies = new Map<PDFObject, PDFRef>();

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext,
  ) {}

  page(original: PDFPageLeaf, copy: PDFPageLeaf): void {
    for (const name of pageKeys.map(key)) {
      const value = original.getInheritableAttribute(name);
      if (value) {
        copy.set(name, this.value(value));
      }
    }
    const contents = itemsOf(original.lookup(key('Contents')));
    const resources = original.Resources();
    copy.set(
      key('Contents'),
      this.target.obj(contents.map(item => this.value(item))),
    );
    copy.set(key('Resources'), this.used(resources, contents));
    copy.set(key('Annots'), this.stamps(original, resources));
  }

  private stamps(page: PDFPageLeaf, resources?: PDFDict): PDFArray {
    const annotations = itemsOf(page.lookup(key('Annots')))
      .map(item => this.source.lookup(item))
      .filter(item => item instanceof PDFDict);
    const stamps = annotations.flatMap(annotation => {
      const [look, rect] = [
        appearanceOf(annotation),
        annotation.get(key('Rect')),
      ];
      if (!look || !rect) {
        return [];
      }
      const stamp = this.target.obj({
        Type: 'Annot',
        Subtype: 'Stamp',
        F: 4,
        Rect: this.value(rect),
        AP: {N: this.target.register(this.stream(look, resources, true))},
      });
      return [this.target.register(stamp)];
    });
    return this.target.obj(stamps);
  }

  /** The resources that these content streams name, and no others. */
  private used(resources: PDFDict | undefined, streams: PDFObject[]): PDFDict {
    const [named, drawn] = [new Set<PDFName>(), new Set<PDFName>()];
    const operators = operatorsOf(this.source, streams);
    for (const [, name = '', isDrawn] of operators.matchAll(namePattern)) {
      (isDrawn ? drawn : named).add(key(name));
    }
    const copy = this.target.obj({});
    for (const kind of resources?.keys() ?? []) {
      const all = resources?.lookup(kind);
      if (all instanceof PDFDict) {
        const kept = this.target.obj({});
        for (const name of kind === key('XObject') ? drawn : named) {
          const value = all.get(name);
          if (value) {
            kept.set(name, this.value(value, resources));
          }
        }
        copy.set(kind, kept);
      }
    }
    return copy;
  }

  /** `outer` serves a form that has no resources of its own. */
  private value(object: PDFObject, outer?: PDFDict): PDFObject {
    if (object instanceof PDFRef || object instanceof PDFRawStream) {
      return this.indirect(this.source.lookup(object) ?? PDFNull, outer);
    }
    if (object instanceof PDFArray) {
      return this.target.obj(
        object.asArray().map(item => this.value(item, outer)),
      );
    }
    if (!(object instanceof PDFDict)) {
      return object;
    }
    const glyphs = dictAt(object, 'CharProcs')?.values();
    return documentStructure.has(object.get(key('Type')))
      ? PDFNull
      : this.dict(object, outer, glyphs);
  }

  private indirect(object: PDFObject, outer?: PDFDict): PDFRef {
    let ref = this.copies.get(object);
    if (!ref) {
      ref = this.target.nextRef();
      this.copies.set(object, ref);
      this.target.assign(
        ref,
        object instanceof PDFRawStream
          ? this.stream(object, outer)
          : this.value(object, outer),
      );
    }
    return ref;
  }

  private stream(
    stream: PDFRawStream,
    outer?: PDFDict,
    draws = stream.dict.has(key('BBox')),
  ): PDFRawStream {
    const dict = this.dict(stream.dict, outer, draws ? [stream] : undefined);
    return PDFRawStream.of(dict, stream.contents);
  }

  private dict(dict: PDFDict, outer?: PDFDict, drawing?: PDFObject[]): PDFDict {
    const copy = this.target.obj({});
    for (const [name, value] of dict.entries()) {
      if (name !== key('Resources') && !leadingAway.has(name)) {
        copy.set(name, this.value(value, outer));
      }
    }
    if (drawing) {
      copy.set(
        key('Resources'),
        this.used(dictAt(dict, 'Resources') ?? outer, drawing),
      );
    }
    return copy;
  }
}

/** A new document that holds these pages and nothing else of their files. */
export async function isolatePages(pages: PDFPage[]): Promise<PDFDocument> {
  const document = await PDFDocument.create({updateMetadata: false});
  const copiers = new Map<PDFContext, Copier>();
  for (const {doc, node} of pages) {
    const copier =
      copiers.get(doc.context) ?? new Copier(doc.context, document.context);
    copiers.set(doc.context, copier);
    copier.page(node, document.addPage().node);
  }
  return document;
}

export function saved(document: PDFDocument): Promise<Uint8Array> {
  return document.save({useObjectStreams: false, objectsPerTick: Infinity});
}
