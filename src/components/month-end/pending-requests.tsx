import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {monthEndApi, type MonthScope} from '../../../contract/month-end.ts';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {useDirectory} from '../../store/session';
import {Loaded} from '../loaded';
import {Notice} from '../notice';
import {Row, RowGroup} from '../rows';
import {Muted} from '../text';

interface Props {
  scope: MonthScope;
  count: number;
}

function Requests({scope, count}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {nameOf} = useDirectory();
  return (
    <Loaded read={useRead(monthEndApi.pending, scope)}>
      {({items}) => (
        <>
          <RowGroup title={t('approvalsAdmin.monthEnd.waiting')}>
            {items.map(({type, id, membership_id, start, end}) => (
              <Row
                key={id}
                title={nameOf(membership_id)}
                description={`${t(`approvals.types.${type}`)} · ${format.range(start, end)}`}
                onPress={() =>
                  go.to(type === 'leave' ? 'LeaveDetail' : 'OvertimeDetail', {
                    id,
                  })
                }
              />
            ))}
          </RowGroup>
          {count > items.length ? (
            <Muted>
              {t('approvalsAdmin.monthEnd.firstOnly', {shown: items.length})}
            </Muted>
          ) : null}
        </>
      )}
    </Loaded>
  );
}

/** The warning about undecided requests, which opens into the list of them. */
export function PendingRequests(props: Props): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        text={t('approvalsAdmin.monthEnd.pending', {count: props.count})}
        action={{
          label: t(`approvalsAdmin.monthEnd.${open ? 'hide' : 'show'}`),
          onPress: () => setOpen(!open),
        }}
      />
      {open ? <Requests {...props} /> : null}
    </>
  );
}
