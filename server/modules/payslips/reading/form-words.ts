// The words of a payslip's form, which tell a heading or a label from a name.
// All text here is folded: lower case, without Turkish marks.

const pay =
  'toplam\\w*|net|brut|ucret\\w*|maas\\w*|mesai\\w*|calisma\\w*|kazanclar\\w*|kesinti\\w*|odeme\\w*|odenen|odenecek|vergi\\w*|matrah\\w*|prim|primi|tutar\\w*|yardimi|ikramiye|avans|sgk|ssk|bordro\\w*|pusula\\w*|totals?|gross|pay|payments?|payslip|salary|earnings|deductions?|overtime|tax|amount|allowance';
const fields =
  'adi|soyadi?|sicili?|no|numarasi|kodu?|kimlik|tc|t\\.c|gorevi?|unvani?|departman\\w*|bolumu?|birimi?|meslegi|calisan\\w*|personel\\w*|ilgili|masraf|merkezi|tarihi?|donemi?|giris|imza\\w*|kase|iban|banka\\w*|hesap|aciklama|adresi?|bilgileri|name|number|id|department|position|title|date|period|signature|description|address|details';

/** The people who sign a payslip, as opposed to the one it is for. */
export const signatories =
  'yonetici|amir|duzenleyen|hazirlayan|onaylayan|manager|supervisor|approver|approved by|prepared by';

export const payWord = new RegExp(`\\b(?:${pay})\\b`);
export const formWord = new RegExp(`\\b(?:${pay}|${fields})\\b`);
export const namesSignatory = new RegExp(`\\b(?:${signatories})`);

/** A sum of money such as "1.250,00", which a date is not. */
export const amount = /\d[.,]\d{2,3}(?![\d/]|[.,]\d)|\bnet\b\D*\d/;
