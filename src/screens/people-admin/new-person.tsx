import type {ReactNode} from 'react';
import {memberApi} from '../../../contract/members.ts';
import {PersonForm} from '../../components/people-admin/person-form';
import {Screen} from '../../components/screen';
import {useGo} from '../../navigation/go';
import {useWrite} from '../../store/api';

export default function NewPerson(): ReactNode {
  const go = useGo();
  const [create] = useWrite(memberApi.create);
  return (
    <Screen>
      <PersonForm
        onSubmit={async values =>
          go.replace('AdminPerson', {id: (await create(values)).id})
        }
      />
    </Screen>
  );
}
