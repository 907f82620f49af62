import type {ReactNode} from 'react';
import {memberApi} from '../../../contract/members.ts';
import {Loaded} from '../../components/loaded';
import {AccessCard} from '../../components/people-admin/access-card';
import {EmploymentCard} from '../../components/people-admin/employment-card';
import {PersonRecords} from '../../components/people-admin/person-records';
import {Screen} from '../../components/screen';
import {useRead} from '../../store/api';

export default function Person({id}: {id: string}): ReactNode {
  const read = useRead(memberApi.get, {id});
  return (
    <Screen title={read.data?.display_name} read={read}>
      <Loaded read={read}>
        {person => (
          <>
            <EmploymentCard person={person} />
            <AccessCard person={person} />
            <PersonRecords membership_id={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
