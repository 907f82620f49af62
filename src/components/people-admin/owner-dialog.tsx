import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {memberApi} from '../../../contract/members.ts';
import {useRead} from '../../store/api';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Loaded} from '../loaded';
import {Row} from '../rows';
import {SearchBox, useSettled} from '../search-box';
import {Muted} from '../text';

interface Props {
  onChoose: (membershipId: string) => void;
  onDismiss: () => void;
}

/** Unlike the usual picker, it tells namesakes apart and finds people who have left. */
export function OwnerDialog({onChoose, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const typed = useSettled(query).trim();
  // Digits are a number, and must not find every login that holds them.
  const search = /^\d{1,40}$/.test(typed) ? {number: typed} : {q: typed};
  const read = useRead(memberApi.list, {...search, limit: 20});
  return (
    <Dialog
      title={t('peopleAdmin.upload.whose')}
      onDismiss={onDismiss}
      actions={<Button onPress={onDismiss}>{t('common.cancel')}</Button>}>
      <SearchBox
        autoFocus
        label={t('peopleAdmin.upload.findPerson')}
        value={query}
        onChange={setQuery}
      />
      <View style={styles.results}>
        <Loaded read={read}>
          {({items}) =>
            items.length > 0 ? (
              items.map(person => (
                <Row
                  key={person.id}
                  title={person.display_name}
                  description={[
                    person.staff_no,
                    person.position,
                    person.site,
                    person.login,
                    !person.active && t('payslips.obstacles.left'),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() => onChoose(person.id)}
                />
              ))
            ) : (
              <Muted variant="bodyMedium">{t('common.noMatches')}</Muted>
            )
          }
        </Loaded>
      </View>
    </Dialog>
  );
}

// The dialog must not jump about while a search narrows the list.
const styles = StyleSheet.create({results: {height: 360}});
