import type {ReactNode} from 'react';
import {Screen} from '../../components/screen';
import {Contacts} from '../../components/services/contacts';

export default function AddressBook({q}: {q?: string}): ReactNode {
  return (
    <Screen scroll={false}>
      <Contacts q={q} />
    </Screen>
  );
}
