import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  leaveChainApi,
  type ChainLink,
} from '../../../contract/approval-chains.ts';
import {leaveTypeApi, type LeaveType} from '../../../contract/leave-types.ts';
import {useConfirm} from '../../context/feedback';
import {useLanguage} from '../../context/language';
import {useAction} from '../../hooks/use-action';
import {useRead, useWrite} from '../../store/api';
import {IconButton} from '../button';
import {Row, RowGroup} from '../rows';
import {LeaveChainDialog} from './chain-dialogs';
import {useLinkNames} from './use-link-names';

interface RowProps {
  type: LeaveType;
  own: ChainLink[] | undefined;
  general: ChainLink[];
}

function TypeRow({type, own, general}: RowProps): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {linkName} = useLinkNames('leave');
  const [editing, setEditing] = useState(false);
  const [send] = useWrite(leaveChainApi.remove);
  const name = type.names[useLanguage()];
  const label = t('approvalsAdmin.chains.useGeneral', {name});
  const [reset, busy] = useAction(async () => {
    const message = t('approvalsAdmin.chains.note');
    if (
      await confirm({title: label, message, confirmLabel: t('common.remove')})
    ) {
      await send({leave_type_id: type.id});
    }
  });
  return (
    <>
      <Row
        title={name}
        description={
          own?.map(linkName).join(' → ') ?? t('approvalsAdmin.chains.general')
        }
        right={
          <>
            {own && (
              <IconButton
                icon="restore"
                label={label}
                disabled={busy}
                onPress={() => reset()}
              />
            )}
            <IconButton
              icon="pencil-outline"
              label={t('approvalsAdmin.edit', {name})}
              onPress={() => setEditing(true)}
            />
          </>
        }
      />
      {editing && (
        <LeaveChainDialog
          title={name}
          chain={{leave_type_id: type.id, steps: own ?? general}}
          onDismiss={() => setEditing(false)}
        />
      )}
    </>
  );
}

/** Each leave type in use, with its own chain or the general one. */
export function LeaveChains({general}: Pick<RowProps, 'general'>): ReactNode {
  const {t} = useTranslation();
  const types = useRead(leaveTypeApi.list, {}).data?.items;
  const chains = useRead(leaveChainApi.list, {}).data?.items;
  if (!types || !chains) {
    return null;
  }
  return (
    <RowGroup title={t('approvalsAdmin.chains.byLeaveType')}>
      {types
        .filter(type => type.active)
        .map(type => (
          <TypeRow
            key={type.id}
            type={type}
            general={general}
            own={chains.find(chain => chain.leave_type_id === type.id)?.steps}
          />
        ))}
    </RowGroup>
  );
}
