import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {memberApi, type Contact} from '../../../contract/members.ts';
import {useOpenLink} from '../../hooks/use-open-link';
import {useReadPages} from '../../store/api';
import {layout, space} from '../../styles';
import {Avatar} from '../avatar';
import {IconButton} from '../button';
import {List} from '../list';
import {Row} from '../rows';
import {SearchBox, useSettled} from '../search-box';
import {WorkplaceBar} from '../workplace/workplace-filter';
import {dialString} from '../../../contract/phone.ts';

function ContactRow({contact}: {contact: Contact}): ReactNode {
  const {t} = useTranslation();
  const {display_name: name, position, phone, email} = contact;
  const open = useOpenLink();
  return (
    <Row
      title={name}
      description={[position, phone, email].filter(Boolean).join('\n')}
      left={<Avatar name={name} />}
      right={
        <View style={styles.buttons}>
          {phone ? (
            <IconButton
              icon="phone-outline"
              label={t('services.call', {name})}
              onPress={() => open(`tel:${dialString(phone)}`)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="email-outline"
              label={t('services.mail', {name})}
              onPress={() => open(`mailto:${email}`)}
            />
          ) : null}
        </View>
      }
    />
  );
}

/** The address book with its search box. It scrolls by itself. */
export function Contacts({q = ''}: {q?: string}): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState(q);
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const read = useReadPages(memberApi.addressBook, {
    q: useSettled(query),
    ...workplace,
  });
  return (
    <View style={layout.fill}>
      <View style={styles.search}>
        <SearchBox value={query} onChange={setQuery} />
        <WorkplaceBar value={workplace} onChange={setWorkplace} />
      </View>
      <List
        rows
        items={read.items}
        read={read}
        keyOf={contact => contact.id}
        renderItem={contact => <ContactRow contact={contact} />}
        empty={{icon: 'magnify', title: t('common.noMatches')}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  buttons: {flexDirection: 'row', marginHorizontal: -space.md},
});
