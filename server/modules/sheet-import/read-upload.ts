import {dateIn} from '../../../contract/dates.ts';
import type {ImportChoices} from '../../../contract/sheet-import.ts';
import type {Caller} from '../../platform/context.ts';
import {writesDayFirst} from '../../platform/day-first.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {onlyUpload} from '../../platform/http/uploads.ts';
import type {
  Reading,
  ReadSheet,
  SheetRequest,
} from '../../platform/sheets/reading/read-sheet.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';

/** Has a worker read the uploaded file. A refusal says how the file is understood at present. */
export async function readUpload<Fields>(
  context: Staging<Caller>,
  choices: ImportChoices,
  inWorker: (request: SheetRequest) => Promise<Reading<Fields>>,
): Promise<ReadSheet<Fields>> {
  const {caller, language, now, uploads} = context;
  const {country} = await loadOrganisation(context, caller.org_id);
  const reading = await inWorker({
    path: onlyUpload(uploads).path,
    today: dateIn(now, caller.time_zone),
    timeZone: caller.time_zone,
    language,
    writesDayFirst: writesDayFirst(country),
    choices,
  });
  if ('obstacle' in reading) {
    const {code, phrase} = reading.obstacle;
    throw new Refusal(422, code, phrase, undefined, reading.layout);
  }
  return reading;
}
