import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {substitutionApi} from '../../../contract/substitutions.ts';
import {useRead} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';
import {Notice} from '../notice';
import {useFormat} from '../../hooks/use-format';

/** The substitutions that are in force today, in either direction. */
export function SubstitutionNotices(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const me = useMembership().id;
  const {nameOf} = useDirectory();
  const today = format.today();
  return useRead(substitutionApi.list, {})
    .data?.items.filter(({start, end}) => start <= today && today <= end)
    .filter(item => item.member_id === me || item.substitute_id === me)
    .map(({id, member_id, substitute_id, end}) => {
      const isGiven = member_id === me;
      return (
        <Notice
          key={id}
          tone="info"
          icon="account-switch-outline"
          text={t(
            `approvals.substitute.${isGiven ? 'givenNow' : 'receivedNow'}`,
            {
              name: nameOf(isGiven ? substitute_id : member_id),
              date: format.date(end),
            },
          )}
        />
      );
    });
}
