import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  leavingApi,
  leftKindNames,
  type Leaver,
} from '../../../contract/leaving.ts';
import {Avatar} from '../../components/avatar';
import {List} from '../../components/list';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';

function LeaverRow({leaver}: {leaver: Leaver}): ReactNode {
  const {id, display_name, active, leaving_date, left_behind} = leaver;
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const go = useGo();
  const when = t(active ? 'leaving.due' : 'leaving.left', {
    date: format.date(leaving_date),
  });
  const counts = left_behind.map(
    ({kind, count}) => `${leftKindNames[kind][language]}: ${count}`,
  );
  return (
    <Row
      left={<Avatar name={display_name} />}
      title={display_name}
      description={[when, counts.join(' · ')].filter(Boolean).join('\n')}
      onPress={() => go.to('AdminLeaving', {id})}
    />
  );
}

export default function Leavers(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(leavingApi.unsettled, {});
  return (
    <Screen scroll={false}>
      <List
        rows
        read={read}
        items={read.data?.items ?? []}
        keyOf={({id}) => id}
        sectionOf={({active}) => t(`leaving.groups.${active ? 'due' : 'left'}`)}
        renderItem={leaver => <LeaverRow leaver={leaver} />}
        empty={{icon: 'account-check-outline', title: t('leaving.empty')}}
      />
    </Screen>
  );
}
