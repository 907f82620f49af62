import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isEmail} from '../../../contract/accounts.ts';
import {
  memberLabels,
  newMember,
  type Colleague,
  type Member,
  type NewMember,
} from '../../../contract/members.ts';
import {
  ChipsField,
  DateField,
  Form,
  MemberField,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../form';
import {useEffectCheck} from '../leave-admin/use-effect-check';
import {DepartmentField, SiteField} from '../workplace/workplace-fields';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {extraRoles, RolesField} from './roles-field';

interface Props {
  person?: Member;
  /** `edited` names the fields that differ from when the form opened. */
  onSubmit: (values: NewMember, edited: (keyof NewMember)[]) => Promise<void>;
}

function startingValues(person?: Member): NewMember {
  return {
    display_name: person?.display_name ?? '',
    login: person?.login ?? '',
    // If the e-mail address was also the login, the two change together.
    email: person?.email === person?.login ? null : (person?.email ?? null),
    staff_no: person?.staff_no ?? null,
    position: person?.position ?? null,
    phone: person?.phone ?? null,
    manager_id: person?.manager_id ?? null,
    department_id: person?.department_id ?? null,
    site: person?.site ?? null,
    national_id: person?.national_id ?? null,
    leaving_date: person?.leaving_date ?? null,
    roles: extraRoles.filter(role => person?.roles.includes(role)),
    hire_date: person?.hire_date ?? null,
    birth_date: person?.birth_date ?? null,
    work_days: person?.work_days ?? [],
    days_vary: person?.days_vary ?? false,
  };
}

/** With no day chosen, the person works the organisation's week. */
const schema = newMember.extend({
  work_days: newMember.shape.work_days.catch(null),
});

export function PersonForm({person, onSubmit}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const [atFirst] = useState(() => startingValues(person));
  const form = useEndpointForm(schema, atFirst);
  const {control} = form;
  const others = useCallback(
    ({id}: Colleague) => id !== person?.id,
    [person?.id],
  );
  const {check, dialog} = useEffectCheck();
  const submit = async (typed: NewMember): Promise<void> => {
    const {login, email} = typed;
    const work_days = typed.work_days?.length ? typed.work_days : null;
    const edited = newMember
      .keyof()
      .options.filter(
        field => String(typed[field] ?? '') !== String(atFirst[field] ?? ''),
      );
    if (person && edited.includes('work_days')) {
      await check({own_week: {membership_id: person.id, work_days}});
    }
    return onSubmit(
      {
        ...typed,
        email: email || (isEmail(login) ? login : null),
        work_days,
      },
      edited,
    );
  };
  return (
    <Form form={form} onSubmit={submit}>
      <TextField
        control={control}
        name="display_name"
        label={t('peopleAdmin.person.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="login"
        label={t('peopleAdmin.person.login')}
        hint={t('peopleAdmin.person.loginHint')}
        autoCapitalize="none"
        inputMode="email"
      />
      <TextField
        control={control}
        name="staff_no"
        label={t('peopleAdmin.person.staffNo')}
        hint={t('peopleAdmin.person.staffNoHint')}
      />
      <TextField
        control={control}
        name="position"
        label={t('peopleAdmin.person.position')}
      />
      <DepartmentField control={control} name="department_id" />
      <SiteField control={control} name="site" />
      <MemberField
        control={control}
        name="manager_id"
        label={t('peopleAdmin.person.manager')}
        optional
        only={others}
      />
      <RolesField control={control} name="roles" />
      <DateField
        control={control}
        name="hire_date"
        optional
        label={t('peopleAdmin.person.hireDate')}
      />
      <DateField
        control={control}
        name="leaving_date"
        optional
        label={memberLabels.leaving_date[language]}
      />
      <TextField
        control={control}
        name="national_id"
        label={memberLabels.national_id[language]}
        hint={t('personPage.nationalIdHint')}
        inputMode="numeric"
      />
      <DateField
        control={control}
        name="birth_date"
        optional
        label={t('peopleAdmin.person.birthDate')}
      />
      <ChipsField
        control={control}
        name="work_days"
        multiple
        label={t('peopleAdmin.person.workDays')}
        hint={t('peopleAdmin.person.workDaysHint')}
        options={[1, 2, 3, 4, 5, 6, 7].map(value => ({
          value,
          label: format.weekday(value),
        }))}
      />
      <SwitchField
        control={control}
        name="days_vary"
        label={t('peopleAdmin.person.daysVary')}
        hint={t('peopleAdmin.person.daysVaryHint')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('peopleAdmin.person.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label={t('peopleAdmin.person.email')}
        hint={t('peopleAdmin.person.emailHint')}
        autoCapitalize="none"
        inputMode="email"
      />
      {dialog}
    </Form>
  );
}
