import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  memberApi,
  type Member,
  type MemberChanges,
  type NewMember,
} from '../../../contract/members.ts';
import {Loaded} from '../../components/loaded';
import {AccessCard} from '../../components/people-admin/access-card';
import {PersonForm} from '../../components/people-admin/person-form';
import {Screen} from '../../components/screen';
import {useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';

export default function Person({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const go = useGo();
  const read = useRead(memberApi.get, {id});
  const [update] = useWrite(memberApi.update);
  // Only what was edited is sent, so a colleague's edit of another field survives.
  const save = async (
    values: NewMember,
    edited: (keyof Member)[],
  ): Promise<void> => {
    const changes: MemberChanges = Object.fromEntries(
      Object.entries(values).filter(([field]) =>
        edited.some(name => name === field),
      ),
    );
    await update({...changes, id});
    toast.show(t('common.saved'));
    go.back();
  };
  return (
    <Screen title={read.data?.display_name}>
      <Loaded read={read}>
        {person => (
          <>
            <AccessCard person={person} />
            <PersonForm person={person} onSubmit={save} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
