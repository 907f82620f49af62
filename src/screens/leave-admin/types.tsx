import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveTypeApi, type LeaveType} from '../../../contract/leave-types.ts';
import {TermsOffer} from '../../components/leave-admin/terms-offer';
import {TypeDialog} from '../../components/leave-admin/type-dialog';
import {useAmountText} from '../../components/leave/use-amount-text';
import {useTypeRules} from '../../components/leave/use-type-rules';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {Table, type Column} from '../../components/table';
import {useLanguage} from '../../context/language';
import {useRead} from '../../store/api';

function useColumns(): Column<LeaveType>[] {
  const {t} = useTranslation();
  const amountText = useAmountText();
  const language = useLanguage();
  const limitOf = useTypeRules();
  const yearlyRules = (type: LeaveType): (string | false)[] => [
    t(`leaveAdmin.types.${type.grant_on}`),
    type.pro_rata &&
      type.grant_on === 'new_year' &&
      t('leaveAdmin.types.proRata'),
    type.follows_law && t('leaveAdmin.types.law'),
    type.carry_cap === null
      ? t('leaveAdmin.types.uncapped')
      : t('leaveAdmin.types.capped', {
          days: amountText(type.carry_cap, type.unit),
        }),
  ];
  return [
    {title: t('leave.type'), width: 160, cell: type => type.names[language]},
    {title: t('leaveAdmin.types.limit'), width: 200, cell: limitOf},
    {
      title: t('leaveAdmin.types.rules'),
      width: 400,
      cell: type => {
        const next = type.next_terms && {...type, ...type.next_terms};
        const now = [
          ...(type.limit === 'yearly' ? yearlyRules(type) : []),
          type.needs_document && t('leaveAdmin.types.document'),
          !type.counts_as_service && t('leaveAdmin.types.notService'),
          type.health && t('leaveAdmin.types.health'),
        ]
          .filter(Boolean)
          .join(' · ');
        return next
          ? `${now}\n${t('leaveAdmin.types.fromYear', {year: next.from_year})}: ${[limitOf(next), ...yearlyRules(next)].filter(Boolean).join(' · ')}`
          : now;
      },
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
      <TermsOffer />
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
