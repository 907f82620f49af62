import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../contract/members.ts';
import {peopleImportApi} from '../../../contract/people-import.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useGo} from '../../navigation/go';
import {useWrite} from '../../store/api';
import {Button} from '../button';

/** For someone who was entered by mistake, and so has never joined. */
export function RemoveRecord({
  person: {id, display_name: name},
}: {
  person: Member;
}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const go = useGo();
  const [send, {busy}] = useWrite(peopleImportApi.remove);
  const label = t('sheetImport.people.remove');
  const [remove] = useAction(async () => {
    const message = t('sheetImport.people.removeText', {name});
    if (
      await confirm({title: label, message, confirmLabel: label, danger: true})
    ) {
      await send({id});
      toast.show(t('sheetImport.people.removed', {name}));
      go.back();
    }
  });
  return (
    <Button danger busy={busy} onPress={() => remove()}>
      {label}
    </Button>
  );
}
