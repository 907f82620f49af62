import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveTypeApi, type LeaveType} from '../../../contract/leave-types.ts';
import {TypeDialog} from '../../components/leave-admin/type-dialog';
import {useTypeRules} from '../../components/leave/use-type-rules';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {Table, type Column} from '../../components/table';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useRead} from '../../store/api';

function useColumns(): Column<LeaveType>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const limitOf = useTypeRules();
  const yearlyRules = (type: LeaveType): (string | false)[] => [
    t(`leaveAdmin.types.${type.grant_on}`),
    type.follows_law && t('leaveAdmin.types.law'),
    type.carry_cap === null
      ? t('leaveAdmin.types.uncapped')
      : t('leaveAdmin.types.capped', {days: format.days(type.carry_cap)}),
  ];
  return [
    {title: t('leave.type'), width: 160, cell: type => type.names[language]},
    {title: t('leaveAdmin.types.limit'), width: 200, cell: limitOf},
    {
      title: t('leaveAdmin.types.rules'),
      width: 400,
      cell: type =>
        [
          ...(type.limit === 'yearly' ? yearlyRules(type) : []),
          type.needs_document && t('leaveAdmin.types.document'),
          type.health && t('leaveAdmin.types.health'),
        ]
          .filter(Boolean)
          .join(' · '),
    },
    {
      title: t('leaveAdmin.requests.status'),
      width: 140,
      cell: ({active}) => (
        <StatusChip
          tone={active ? 'success' : 'neutral'}
          icon={active ? 'check' : 'archive-outline'}
          label={t(
            active ? 'leaveAdmin.types.active' : 'leaveAdmin.types.retired',
          )}
        />
      ),
    },
  ];
}

export default function AdminLeaveTypes(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(leaveTypeApi.list, {});
  const columns = useColumns();
  const [editing, setEditing] = useState<{type?: LeaveType}>();
  return (
    <Screen
      wide
      read={read}
      fab={{
        icon: 'plus',
        label: t('leaveAdmin.types.add'),
        onPress: () => setEditing({}),
      }}>
      <Loaded read={read}>
        {({items}) => (
          <Table
            label={t('leaveAdmin.screens.AdminLeaveTypes.title')}
            items={items}
            columns={columns}
            keyOf={type => type.id}
            onPress={type => setEditing({type})}
          />
        )}
      </Loaded>
      {editing && (
        <TypeDialog {...editing} onDismiss={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
