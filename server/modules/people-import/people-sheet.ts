import type * as z from 'zod';
import {requiredText} from '../../../contract/fields.ts';
import {halfDays} from '../../../contract/leave-types.ts';
import {memberChanges} from '../../../contract/members.ts';
import {
  peopleHeadings,
  type PeopleHeading,
} from '../../../contract/people-import.ts';
import {checkInput} from '../../../contract/validation.ts';
import {
  readCode,
  readDays,
  readText,
  readYesNo,
} from '../../platform/sheets/reading/cells.ts';
import {readDate} from '../../platform/sheets/reading/dates.ts';
import {columnKinds} from '../../platform/sheets/reading/headers.ts';
import {
  readSheet,
  type Reading,
  type SheetKind,
  type SheetRequest,
  type Values,
} from '../../platform/sheets/reading/read-sheet.ts';
import {readManager, readRoles, readWorkDays} from './person-cells.ts';
import {fullName, personColumns} from '../sheet-import/person-columns.ts';
import {guideName} from './template-guide.ts';

/** The same rules as for one person. The manager and the department are still as they were written. */
const personFields = memberChanges.extend({
  display_name: memberChanges.shape.display_name.unwrap(),
  manager_id: requiredText(254).optional(),
  department_id: requiredText(1500).optional(),
  opening_balance: halfDays.optional(),
  remaining_leave: halfDays.optional(),
});

export type PersonFields = z.output<typeof personFields>;

const columns = columnKinds(peopleHeadings, {
  ...personColumns,
  position: {
    synonyms:
      'job title|job position|employee title|designation|unvani|gorev|gorevi|pozisyon|pozisyonu|gorev tanimi',
    vague: 'title|meslek|meslegi',
    several: 'first',
    read: readText,
  },
  department_id: {
    synonyms: 'dept|department name|departmani|departman adi',
    vague: 'bolum|bolumu|bolum adi|birim|birimi|birim adi|division|unit',
    several: 'first',
    read: readText,
  },
  site: {
    synonyms:
      'location|work location|office|office location|physical delivery office name|branch|isyeri adi|lokasyon|sube|subesi|sube adi|tesis|calisma yeri|gorev yeri',
    several: 'first',
    read: readText,
  },
  hire_date: {
    synonyms:
      'date of hire|hired|joining date|date of joining|employee hire date|employment start date|ise giris|giris tarihi|ise baslama tarihi|ise baslangic tarihi|ise baslama|baslama tarihi',
    vague: 'start date|baslangic tarihi',
    read: readDate,
    isDate: true,
  },
  leaving_date: {
    synonyms:
      'termination date|exit date|relieving date|departure date|date of leaving|employment end date|isten cikis tarihi|isten cikis|cikis tarihi|isten ayrilma tarihi|ayrilis tarihi|ayrilma tarihi',
    vague: 'last working day|last day of work',
    read: readDate,
    isDate: true,
  },
  birth_date: {
    synonyms: 'date of birth|birthday|dob',
    read: readDate,
    isDate: true,
  },
  manager_id: {
    synonyms:
      'manager email|manager staff no|manager id|supervisor email|supervisor id|yonetici sicil no|yonetici e-posta|yonetici sicil|yonetici sicili',
    vague:
      'manager|line manager|manager name|supervisor|supervisor name|reports to|reporting to|yonetici|yoneticisi|amir|amiri|bagli oldugu yonetici|bagli oldugu kisi|yonetici adi|yonetici adi soyadi|ilk amir|1. amir',
    read: readManager,
  },
  opening_balance: {
    synonyms:
      'opening leave balance|carried over|devreden izin gunu|devreden izin bakiyesi|devreden yillik izin|devir izin|acilis bakiyesi',
    read: readDays,
  },
  remaining_leave: {
    synonyms:
      'leave remaining|leave balance|days left|kalan izin gunu|kalan yillik izin|kalan izin hakki|kalan izin bakiyesi|izin bakiyesi',
    vague: 'kalan',
    read: readDays,
  },
  phone: {
    synonyms:
      'phone number|mobile|mobile phone|work phone|work mobile|office phone|telephone|telephone number|cell number|tel|telefon no|telefon numarasi|cep telefonu|cep tel|is telefonu|gsm',
    several: 'first',
    read: readCode,
  },
  roles: {synonyms: 'role|rol|yetki|yetkiler', read: readRoles},
  work_days: {synonyms: 'working days', read: readWorkDays},
  login: {synonyms: 'login|giris adi', read: readText},
  active: {
    synonyms: 'enabled|account enabled|calisma durumu',
    vague: 'status|durum|durumu',
    read: readYesNo,
  },
});

const notAPerson = {
  en: 'This does not look like a person. Delete the row, or complete it.',
  tr: 'Bu satır bir kişiye benzemiyor. Satırı silin ya da tamamlayın.',
};

/** Lists keep the old leaving date of someone who was hired again. */
function isOutdated({
  leaving_date,
  hire_date = '1950',
}: Values<PeopleHeading>): boolean {
  return String(leaving_date) < String(hire_date);
}

const peopleSheet: SheetKind<PeopleHeading, PersonFields> = {
  columns,
  required: [['display_name', 'first_name']],
  otherSheets: [guideName],
  check(values, {language, filledCells}) {
    const display_name = fullName(values);
    if (
      filledCells === 1 &&
      !/^[\p{L}.'’-]+( [\p{L}.'’-]+){0,4}$/u.test(display_name ?? '')
    ) {
      return {ok: false, fields: {'': notAPerson[language]}};
    }
    const fields = {...values, display_name};
    if (isOutdated(values)) {
      delete fields.leaving_date;
    }
    return checkInput(personFields, fields, language);
  },
};

export function readPeopleSheet(
  request: SheetRequest,
): Promise<Reading<PersonFields>> {
  return readSheet(peopleSheet, request);
}
