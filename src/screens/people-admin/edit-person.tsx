import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  memberApi,
  type Member,
  type MemberChanges,
  type NewMember,
} from '../../../contract/members.ts';
import {Loaded} from '../../components/loaded';
import {PersonForm} from '../../components/people-admin/person-form';
import {Screen} from '../../components/screen';
import {useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useEdit} from '../../hooks/use-edit';
import {useRead} from '../../store/api';

function Editor({person}: {person: Member}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const go = useGo();
  const update = useEdit(memberApi.update);
  const [seen] = useState(person);
  const {id} = person;
  const save = async (
    values: NewMember,
    edited: (keyof Member)[],
  ): Promise<void> => {
    const {leaving_date, ...changes}: MemberChanges = Object.fromEntries(
      Object.entries(values).filter(([field]) =>
        edited.some(name => name === field),
      ),
    );
    if (leaving_date) {
      // A leaving cancels things, so it is confirmed on its own page.
      await update({...changes, id}, seen);
      go.replace('AdminLeaving', {id, leaving_date});
    } else {
      await update(
        {...changes, ...(leaving_date === null && {leaving_date}), id},
        seen,
      );
      toast.show(t('common.saved'));
      go.back();
    }
  };
  return <PersonForm person={person} onSubmit={save} />;
}

export default function EditPerson({id}: {id: string}): ReactNode {
  const read = useRead(memberApi.get, {id});
  return (
    <Screen subtitle={read.data?.display_name}>
      <Loaded read={read}>{person => <Editor person={person} />}</Loaded>
    </Screen>
  );
}
