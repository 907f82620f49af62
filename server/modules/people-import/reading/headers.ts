import {
  columnTitles,
  importColumns,
  type ImportColumn,
} from '../../../../contract/people-import.ts';
import {wordsOf} from '../../../platform/words.ts';

export type Cell = string | number | boolean | Date | null;

/** Many personnel lists give the name in two columns. */
export type Heading = ImportColumn | 'first_name' | 'last_name';

const otherTitles: Record<Heading, string> = {
  display_name:
    'full name|name surname|employee name|employee|display name|adi soyadi|ad ve soyad|adi ve soyadi|isim soyisim|isim|personel|personel adi|personel adi soyadi|calisan|calisan adi|calisan adi soyadi|personel ad soyad|isim soyad|adi soyad|ad soyadi',
  first_name: 'first name|given name|forename|ad|adi',
  last_name:
    'last name|surname|family name|soyad|soyadi|soyisim|personel soyadi|calisan soyadi|employee surname',
  leaving_date:
    'leaving date|termination date|exit date|isten cikis tarihi|isten cikis|cikis tarihi|isten ayrilis tarihi|isten ayrilma tarihi|ayrilis tarihi',
  email:
    'mail|email address|work email|e-posta adresi|mail adresi|email adresi|kurumsal e-posta|is e-postasi|sirket e-postasi|elektronik posta',
  staff_no:
    'staff number|staff id|employee no|employee number|employee id|personnel no|personnel number|sicil|sicil numarasi|personel no|personel numarasi|personel kodu|personel sicil no|sicil kodu|kurum sicil no|calisan no|pers no',
  national_id:
    'tc kimlik numarasi|tc kimlik|tc no|tckn|tc|kimlik no|kimlik numarasi|national id number',
  department_id: 'dept|departmani|departman adi|bolum|bolumu|birim|birimi',
  site: 'location|work location|office|isyeri adi|lokasyon|sube|tesis',
  position: 'title|job title|unvani|gorev|gorevi|pozisyon',
  hire_date:
    'start date|date of hire|hired|joining date|ise giris|giris tarihi|ise baslama tarihi|ise baslangic tarihi|ise baslama|baslama tarihi|date of joining',
  birth_date: 'date of birth|birthday|dob',
  manager_id:
    'manager email|manager staff no|line manager|supervisor|reports to|yoneticisi|amir|amiri|yonetici sicil no|yonetici e-posta|bagli oldugu yonetici|bagli oldugu kisi|yonetici sicil|yonetici sicili|yonetici adi|yonetici adi soyadi|ilk amir|1. amir|manager name',
  opening_balance:
    'opening leave balance|carried over|devreden izin gunu|devreden izin bakiyesi|devreden yillik izin|devir izin|acilis bakiyesi',
  phone:
    'phone number|mobile|telephone|tel|telefon no|telefon numarasi|cep telefonu|gsm',
  roles: 'role|rol|yetki|yetkiler',
  work_days: 'working days',
  login: 'login|giris adi',
  active: 'status|durum|durumu',
};

/** Case, marks, spacing, punctuation a note in brackets and "Trh." for a date do not count. */
function keyOf(title: Cell | undefined): string {
  return wordsOf(
    String(title ?? '')
      .slice(0, 200)
      .replace(/\([^)]*\)|\[[^\]]*\]/g, ''),
  )
    .map(word => (/^(?:tar|trh)$/.test(word) ? 'tarihi' : word))
    .join('');
}

const headings = new Map<string, Heading>([
  ...Object.entries(otherTitles).flatMap(([heading, titles]) =>
    titles.split('|').map(title => [keyOf(title), heading as Heading] as const),
  ),
  ...importColumns.flatMap(column =>
    Object.values(columnTitles[column]).map(
      title => [keyOf(title), column] as const,
    ),
  ),
]);

export interface Header {
  /** Counted from 0. */
  index: number;
  titles: string[];
  headings: (Heading | undefined)[];
  /** How many columns were recognised. */
  known: number;
}

export const rowsAboveHeader = 50;

export function headingOf(title: Cell | undefined): Heading | undefined {
  return headings.get(keyOf(title));
}

/** "Görevi" beside "Unvanı", or a mobile beside a desk phone. The first is read. */
const oftenTwice: Heading[] = ['position', 'phone', 'department_id', 'site'];

function headerAt(row: Cell[], index: number): Header {
  const found = row
    .map(headingOf)
    .map((heading, column, all) =>
      heading && oftenTwice.includes(heading) && all.indexOf(heading) < column
        ? undefined
        : heading,
    );
  return {
    index,
    titles: row.map(cell =>
      String(cell ?? '')
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, 80),
    ),
    headings: found,
    known: new Set(found.filter(Boolean)).size,
  };
}

/** The row near the top that names most columns, whatever stands above it. */
export function findHeader(rows: Cell[][]): Header {
  return rows
    .slice(0, rowsAboveHeader)
    .map(headerAt)
    .reduce(
      (best, header) => (header.known > best.known ? header : best),
      headerAt([], 0),
    );
}
