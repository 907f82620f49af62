import type {Phrase} from '../../../../contract/language.ts';
import {importLimits} from '../../../../contract/sheet-import.ts';
import {brokenRule, tooLarge, type Refusal} from '../../http/refusal.ts';

export function unreadable(phrase: Phrase): Refusal {
  return brokenRule('unreadable_file', phrase, 'file');
}

export const damaged = unreadable({
  en: 'The file is damaged, or is not an XLSX or CSV file. Open it and save it again as XLSX.',
  tr: 'Dosya bozuk ya da XLSX veya CSV değil. Açıp XLSX olarak yeniden kaydedin.',
});

export const tooManyRows = tooLarge({
  en: `The file has more than ${importLimits.rows} rows.`,
  tr: `Dosyada ${importLimits.rows} satırdan fazlası var.`,
});

export function otherFormat(format: Phrase): Refusal {
  return unreadable({
    en: `This is ${format.en}. Open it in your spreadsheet program, and save it as XLSX or CSV.`,
    tr: `Bu dosya ${format.tr}. Tablo programınızda açıp XLSX ya da CSV olarak kaydedin.`,
  });
}

/** Both an XLS file and a workbook with a password are such a container. */
function containerFault(bytes: Buffer): Refusal {
  const holds = (name: string): boolean => bytes.includes(name, 0, 'utf16le');
  if (holds('EncryptedPackage')) {
    return unreadable({
      en: 'The workbook is locked with a password. Save a copy without one.',
      tr: 'Çalışma kitabı parolayla korunuyor. Parolasız bir kopyasını kaydedin.',
    });
  }
  return holds('Workbook') || holds('Book\0')
    ? otherFormat({
        en: 'a workbook in the old Excel format (XLS)',
        tr: 'eski Excel biçiminde (XLS)',
      })
    : damaged;
}

/** Names a file that is not a ZIP and not plain text either, whatever its extension says. */
export function formatFault(bytes: Buffer): Refusal | undefined {
  // Without the zeros and the mark, UTF-16 reads as ASCII does.
  const start = bytes
    .toString('latin1', 0, 2000)
    .replaceAll('\0', '')
    .replace(/^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?\s*/, '');
  if (start.startsWith('\xd0\xcf\x11\xe0')) {
    return containerFault(bytes);
  }
  if (start.startsWith('%PDF')) {
    return unreadable({
      en: 'This is a PDF. Export the list as XLSX or CSV instead.',
      tr: 'Bu dosya bir PDF. Listeyi XLSX ya da CSV olarak dışa aktarın.',
    });
  }
  if (
    /^(?=<|MIME-Version:)[^]*<(html|table|!doctype html|meta|style|div)\b/i.test(
      start,
    ) &&
    !start.includes('<Workbook')
  ) {
    return otherFormat({
      en: 'a web page, even if it is named as an Excel file',
      tr: 'adı Excel dosyasına benzese de bir web sayfası',
    });
  }
  return start.startsWith('<?xml')
    ? otherFormat({en: 'an XML file', tr: 'XML biçiminde'})
    : undefined;
}
