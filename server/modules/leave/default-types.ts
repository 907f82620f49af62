import type {YearlyTerms} from '../../../contract/leave-types.ts';
import type {Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {newType, noTerms, type NewType} from './type-rows.ts';

type Country = OrganisationRow['country'];

const medical = {needs_document: true, health: true};
const unpaid = {counts_as_service: false};

/** When annual leave is granted. */
export function defaultGrants(
  country: Country,
): Pick<YearlyTerms, 'grant_on' | 'pro_rata'> {
  return country === 'TR'
    ? {grant_on: 'anniversary', pro_rata: false}
    : {grant_on: 'new_year', pro_rata: true};
}

const yearly = (terms: Partial<YearlyTerms>): Partial<NewType> => ({
  limit: 'yearly',
  terms: [{...noTerms, ...terms, from_year: 0}],
});

/** Every organisation's types begin with these, in this order. */
const everywhere = (country: Country): NewType[] => [
  {
    names: {tr: 'Yıllık izin', en: 'Annual leave'},
    ...yearly({
      annual_days: 14,
      follows_law: country === 'TR',
      ...defaultGrants(country),
    }),
  },
  {names: {tr: 'Hastalık izni', en: 'Sick leave'}, ...medical},
  {names: {tr: 'Ücretsiz izin', en: 'Unpaid leave'}, ...unpaid},
  {names: {tr: 'Evlilik izni', en: 'Marriage leave'}, event_days: 3},
  {names: {tr: 'Ölüm izni', en: 'Bereavement leave'}, event_days: 3},
  {names: {tr: 'Babalık izni', en: 'Paternity leave'}, event_days: 10},
  {names: {tr: 'Doğum izni', en: 'Maternity leave'}, ...medical},
];

/** The further leaves of Labour Law 4857. */
const inTurkey: NewType[] = [
  {names: {tr: 'Evlat edinme izni', en: 'Adoption leave'}, event_days: 3},
  {
    names: {tr: 'Koruyucu aile izni', en: 'Fostering leave'},
    event_days: 10,
    ...unpaid,
  },
  {
    names: {tr: 'Yol izni', en: 'Road leave'},
    event_days: 4,
    road_leave: true,
    ...unpaid,
  },
  {
    names: {
      tr: 'Engelli ya da süreğen hasta çocuğun tedavisi',
      en: 'Treatment of a disabled or chronically ill child',
    },
    ...yearly({annual_days: 10, carry_cap: 0}),
    ...medical,
  },
  {names: {tr: 'Saatlik izin', en: 'Hourly leave'}, unit: 'hours'},
  {names: {tr: 'Vizite izni', en: 'Doctor’s visit'}, unit: 'hours', ...medical},
  {
    names: {tr: 'Süt izni', en: 'Nursing leave'},
    unit: 'hours',
    event_days: 1.5,
  },
  {names: {tr: 'İş arama izni', en: 'Leave to look for work'}, unit: 'hours'},
];

export function countryTypes(country: Country): NewType[] {
  return country === 'TR' ? inTurkey : [];
}

export async function addDefaultTypes(
  {db}: Writing,
  {id, country}: OrganisationRow,
): Promise<void> {
  const types = [...everywhere(country), ...countryTypes(country)];
  await insertRows(
    db,
    'leave_types',
    types.map(type => newType(id, type)),
  );
}
