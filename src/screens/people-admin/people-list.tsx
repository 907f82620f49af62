import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {memberApi, type Member} from '../../../contract/members.ts';
import {peopleImportApi} from '../../../contract/people-import.ts';
import {Avatar} from '../../components/avatar';
import {useSaveReply} from '../../components/files/use-save-reply';
import {List} from '../../components/list';
import {describePerson} from '../../components/people-admin/describe-person';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';
import {StatusChip} from '../../components/status-chip';
import {Tabs} from '../../components/tabs';
import {WorkplaceBar} from '../../components/workplace/workplace-filter';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';

const filters = {
  active: {active: true},
  not_joined: {active: true, joined: false},
  inactive: {active: false},
};

type Filter = keyof typeof filters;

const idOf = ({id}: Member): string => id;

function PersonRow({person}: {person: Member}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const roles = person.roles
    .filter(role => role !== 'employee')
    .map(role => t(`common.roles.${role}`));
  return (
    <Row
      left={<Avatar name={person.display_name} />}
      title={person.display_name}
      description={[describePerson(person), ...roles].join(' · ')}
      right={
        person.active && !person.joined ? (
          <StatusChip
            tone="warning"
            label={t('peopleAdmin.people.filters.not_joined')}
          />
        ) : undefined
      }
      onPress={() => go.to('AdminPerson', {id: person.id})}
    />
  );
}

export default function PeopleList(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('active');
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const q = useSettled(query);
  const read = useReadPages(memberApi.list, {
    q,
    ...workplace,
    ...filters[filter],
  });
  const [saveExport, exporting] = useSaveReply(peopleImportApi.export);
  const options = (Object.keys(filters) as Filter[]).map(value => ({
    value,
    label: t(`peopleAdmin.people.filters.${value}`),
  }));
  return (
    <Screen
      scroll={false}
      search={{value: query, onChange: setQuery}}
      top={
        <>
          <Tabs options={options} value={filter} onChange={setFilter} />
          <WorkplaceBar value={workplace} onChange={setWorkplace} />
        </>
      }
      actions={[
        {
          icon: 'file-upload-outline',
          label: t('peopleAdmin.screens.AdminPeopleImport.title'),
          onPress: () => go.to('AdminPeopleImport'),
        },
        {
          icon: 'email-fast-outline',
          label: t('peopleAdmin.screens.AdminInvitations.title'),
          onPress: () => go.to('AdminInvitations'),
        },
      ]}
      menu={(['xlsx', 'csv'] as const).map(format => ({
        icon: 'download-outline',
        label: t('peopleAdmin.people.export', {format: format.toUpperCase()}),
        disabled: exporting,
        onPress: () => saveExport({...workplace, format}),
      }))}
      fab={{
        icon: 'account-plus-outline',
        label: t('peopleAdmin.screens.AdminNewPerson.title'),
        onPress: () => go.to('AdminNewPerson'),
      }}>
      <List
        rows
        read={read}
        items={read.items}
        keyOf={idOf}
        renderItem={person => <PersonRow person={person} />}
        empty={{
          icon: 'account-search-outline',
          title:
            q || workplace.department_id || workplace.site
              ? t('common.noMatches')
              : t(`peopleAdmin.people.empty.${filter}`),
        }}
      />
    </Screen>
  );
}
