import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {pathToTop} from '../../../contract/departments.ts';
import {memberLabels, type Member} from '../../../contract/members.ts';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useDepartments, useDirectory} from '../../store/session';
import {Fact} from '../rows';

interface Props {
  person: Member;
}

/** The same lines serve HR's page of a person and their own. */
export function EmploymentFacts({person}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const departments = pathToTop(useDepartments(), person.department_id);
  const dateOf = (date: string | null): string =>
    date ? format.date(date) : '';
  const facts = {
    position: person.position,
    department_id: departments
      .map(({name}) => name)
      .reverse()
      .join(' › '),
    site: person.site,
    manager_id: nameOf(person.manager_id),
    staff_no: person.staff_no,
    hire_date: dateOf(person.hire_date),
    leaving_date: dateOf(person.leaving_date),
    roles: person.roles.map(role => t(`common.roles.${role}`)).join(', '),
  };
  return (
    <>
      {(Object.keys(facts) as (keyof typeof facts)[]).map(field => (
        <Fact key={field} label={memberLabels[field][language]}>
          {facts[field]}
        </Fact>
      ))}
      <Fact label={t('ownRecord.earlierSpells')}>
        {person.earlier_spells
          .map(
            spell =>
              `${dateOf(spell.hire_date) || '…'} – ${dateOf(spell.leaving_date)}`,
          )
          .join('\n')}
      </Fact>
      <Fact label={t('ownRecord.workDays')}>
        {person.work_days?.map(day => format.weekday(day)).join(', ')}
      </Fact>
    </>
  );
}

export function PersonalFacts({person}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const {login, email, phone, phone_hidden, national_id, birth_date} = person;
  return (
    <>
      <Fact label={t('ownRecord.login')}>{login}</Fact>
      <Fact label={t('ownRecord.email')}>{email === login ? null : email}</Fact>
      <Fact label={memberLabels.phone[language]}>
        {phone && phone_hidden ? t('ownRecord.hiddenPhone', {phone}) : phone}
      </Fact>
      <Fact label={memberLabels.national_id[language]}>{national_id}</Fact>
      <Fact label={memberLabels.birth_date[language]}>
        {birth_date && format.date(birth_date)}
      </Fact>
    </>
  );
}
