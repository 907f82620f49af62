import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  requestStatus,
  type RequestStatus,
} from '../../../contract/approvals.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {leaveApi, type LeaveRequest} from '../../../contract/leave.ts';
import {RequestStatusChip} from '../../components/approvals/request-status-chip';
import {MemberSelect, Select} from '../../components/form';
import {PagedTable} from '../../components/leave-admin/paged-table';
import {useLengthText} from '../../components/leave/use-length-text';
import {useSpanText} from '../../components/leave/use-span-text';
import {Screen} from '../../components/screen';
import type {Column} from '../../components/table';
import {WorkplaceBar} from '../../components/workplace/workplace-filter';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';
import {useDirectory} from '../../store/session';
import {layout} from '../../styles';

function useColumns(): Column<LeaveRequest>[] {
  const {t} = useTranslation();
  const lengthText = useLengthText();
  const language = useLanguage();
  const spanText = useSpanText();
  const {nameOf} = useDirectory();
  return [
    {
      title: t('leave.person'),
      width: 160,
      cell: leave => nameOf(leave.membership_id),
    },
    {
      title: t('leave.type'),
      width: 140,
      cell: leave => leave.type_names[language],
    },
    {title: t('leave.dates'), width: 220, cell: spanText},
    {
      title: t('leave.length'),
      width: 90,
      numeric: true,
      cell: lengthText,
    },
    {
      title: t('leaveAdmin.requests.status'),
      width: 150,
      cell: leave => <RequestStatusChip status={leave.status} />,
    },
    {title: t('leave.note'), width: 200, cell: leave => leave.note},
  ];
}

export default function AdminLeaveRequests(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [person, setPerson] = useState<string | null>(null);
  const [status, setStatus] = useState<RequestStatus | null>(null);
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const read = useReadPages(leaveApi.list, {
    ...workplace,
    membership_id: person ?? undefined,
    status: status ?? undefined,
  });
  return (
    <Screen
      wide
      read={read}
      top={<WorkplaceBar value={workplace} onChange={setWorkplace} />}
      menu={[
        {
          icon: 'file-upload-outline',
          label: t('sheetImport.screens.AdminLeaveImport.title'),
          onPress: () => go.to('AdminLeaveImport'),
        },
      ]}
      fab={{
        icon: 'plus',
        label: t('leaveAdmin.requests.file'),
        onPress: () => go.to('LeaveForm', {by: 'admin'}),
      }}>
      <View style={layout.wrap}>
        <View style={styles.filter}>
          <MemberSelect
            optional
            label={t('leave.person')}
            value={person}
            onChange={setPerson}
          />
        </View>
        <View style={styles.filter}>
          <Select
            optional
            label={t('leaveAdmin.requests.status')}
            value={status}
            onChange={setStatus}
            options={requestStatus.options.map(value => ({
              value,
              label: t(`approvals.status.${value}`),
            }))}
          />
        </View>
      </View>
      <PagedTable
        label={t('leaveAdmin.screens.AdminLeaveRequests.title')}
        read={read}
        items={read.items}
        columns={useColumns()}
        keyOf={leave => leave.id}
        onPress={({id}) => go.to('LeaveDetail', {id})}
        empty={{icon: 'calendar-search', title: t('leaveAdmin.requests.none')}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {flexGrow: 1, flexBasis: 200, maxWidth: 360},
});
