/** The export's second sheet, which the import passes over. */
export const timeSheetName = {en: 'Logged time', tr: 'Harcanan süre'};
