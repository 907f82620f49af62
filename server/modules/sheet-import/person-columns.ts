import {fold} from '../../../contract/text.ts';
import {readCode, readText} from '../../platform/sheets/reading/cells.ts';
import type {ColumnKind} from '../../platform/sheets/reading/headers.ts';
import type {Values} from '../../platform/sheets/reading/read-sheet.ts';

/** The columns that say who a row is about. */
export const personColumns = {
  display_name: {
    synonyms:
      'full name|name surname|employee name|display name|adi soyadi|ad ve soyad|adi ve soyadi|isim soyisim|personel adi|personel adi soyadi|calisan adi|calisan adi soyadi|personel ad soyad|isim soyad|adi soyad|ad soyadi|gorunen ad',
    vague: 'name|employee|isim|personel|calisan',
    read: readText,
  },
  first_name: {synonyms: 'given name|forename|adi', read: readText},
  last_name: {
    synonyms:
      'surname|family name|soyadi|soyisim|personel soyadi|calisan soyadi|employee surname',
    read: readText,
  },
  email: {
    synonyms:
      'mail|email address|work email|company email|business email|primary email|e-posta adresi|mail adresi|email adresi|kurumsal e-posta|is e-postasi|sirket e-postasi|elektronik posta',
    vague: 'user principal name',
    read: readText,
  },
  staff_no: {
    synonyms:
      'staff number|employee no|employee number|personnel no|personnel number|sicil|sicil numarasi|personel sicil no|sicil kodu|kurum sicil no',
    vague:
      'staff id|employee id|employee code|payroll number|badge id|personel no|personel numarasi|personel kodu|calisan no|pers no',
    read: readCode,
  },
  national_id: {
    synonyms:
      'tc kimlik numarasi|tc kimlik|tc no|tckn|tc|kimlik no|kimlik numarasi|national id number',
    read: readCode,
  },
} satisfies Record<string, Omit<ColumnKind, 'title'>>;

/** Many lists give the name in two columns. */
export function fullName({
  display_name,
  first_name,
  last_name,
}: Values<'display_name' | 'first_name' | 'last_name'>): string | undefined {
  const given = (display_name ?? first_name) as string | undefined;
  const hasSurname =
    !last_name ||
    (` ${fold(given ?? '').replace(',', ' ')} `.includes(
      ` ${fold(String(last_name))} `,
    ) &&
      (display_name !== undefined || given?.includes(' ')));
  return given && !hasSurname ? `${given} ${last_name}` : given;
}
