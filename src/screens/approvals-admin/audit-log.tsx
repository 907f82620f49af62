import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  auditApi,
  auditAreas,
  type AuditEntry,
} from '../../../contract/audit.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {date} from '../../../contract/fields.ts';
import {Button} from '../../components/button';
import {EmptyState} from '../../components/empty-state';
import {ClockBox, MemberSelect, Select} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {Table, type Column} from '../../components/table';
import {useFormat} from '../../hooks/use-format';
import {useReadPages} from '../../store/api';
import {useDirectory} from '../../store/session';
import {layout} from '../../styles';

type Filters = InputOf<typeof auditApi.list>;

interface FilterProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function FilterBar({filters, onChange}: FilterProps): ReactNode {
  const {t} = useTranslation();
  const set = (name: keyof Filters) => (value: string | null) =>
    onChange({...filters, [name]: value ?? undefined});
  return (
    <View style={layout.wrap}>
      <View style={styles.filter}>
        <Select
          optional
          label={t('approvalsAdmin.audit.area')}
          value={filters.area}
          onChange={set('area')}
          options={auditAreas.map(value => ({
            value,
            label: t(`approvalsAdmin.audit.areas.${value}`),
          }))}
        />
      </View>
      <View style={styles.filter}>
        <MemberSelect
          optional
          label={t('approvalsAdmin.audit.actor')}
          value={filters.actor_id}
          onChange={set('actor_id')}
        />
      </View>
      {(['from', 'to'] as const).map(bound => (
        <View key={bound} style={styles.filter}>
          <ClockBox
            optional
            mode="date"
            label={t(`approvalsAdmin.audit.${bound}`)}
            value={filters[bound]}
            onChange={set(bound)}
          />
        </View>
      ))}
    </View>
  );
}

export default function AuditLog(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const [filters, setFilters] = useState<Filters>({});
  // A date counts once it has been typed in full.
  const read = useReadPages(auditApi.list, {
    ...filters,
    from: date.safeParse(filters.from).data,
    to: date.safeParse(filters.to).data,
  });
  const columns: Column<AuditEntry>[] = [
    {
      title: t('approvalsAdmin.audit.when'),
      width: 160,
      cell: ({created_at: at}) =>
        `${format.date(format.dateOf(at))} ${format.time(at)}`,
    },
    {
      title: t('approvalsAdmin.audit.actor'),
      width: 160,
      cell: entry => nameOf(entry.actor_id),
    },
    {
      title: t('approvalsAdmin.audit.area'),
      width: 110,
      cell: entry => t(`approvalsAdmin.audit.areas.${entry.area}`),
    },
    {
      title: t('approvalsAdmin.audit.action'),
      width: 480,
      cell: entry => entry.summary,
    },
  ];
  return (
    <Screen wide read={read}>
      <FilterBar filters={filters} onChange={setFilters} />
      <Loaded read={read}>
        {() =>
          read.items.length > 0 ? (
            <Table
              label={t('approvalsAdmin.screens.AdminAudit.title')}
              columns={columns}
              items={read.items}
              keyOf={({id}) => id}
            />
          ) : (
            <EmptyState
              icon="clipboard-text-clock-outline"
              title={t('approvalsAdmin.audit.empty')}
            />
          )
        }
      </Loaded>
      {read.hasMore ? (
        <Button busy={read.loadingMore} onPress={() => read.loadMore()}>
          {t('approvalsAdmin.audit.older')}
        </Button>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({filter: {flexGrow: 1, flexBasis: 200}});
