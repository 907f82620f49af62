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
import {describePerson} from './describe-person';

interface Props {
  onChoose: (membershipId: string) => void;
  onDismiss: () => void;
}

/** Unlike the usual picker, it shows staff numbers and finds people who have left. */
export function OwnerDialog({onChoose, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const read = useRead(memberApi.list, {q: useSettled(query), limit: 20});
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
                  description={describePerson(person)}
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
