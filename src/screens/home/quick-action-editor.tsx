import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {homeApi, type QuickActionKey} from '../../../contract/home.ts';
import {Button, IconButton} from '../../components/button';
import {useLeaveGuard} from '../../components/form';
import {
  useQuickActions,
  type QuickAction,
} from '../../components/home/use-quick-actions';
import {Loaded} from '../../components/loaded';
import {Row, RowGroup} from '../../components/rows';
import {Screen} from '../../components/screen';
import {useAction} from '../../hooks/use-action';
import {useGo} from '../../navigation/go';
import {useEdit} from '../../hooks/use-edit';
import {useHome} from '../../store/home';
import {space} from '../../styles';

interface Props {
  chosen: QuickAction[];
  onChange: (keys: QuickActionKey[]) => void;
}

function Chosen({chosen, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const without = (key: QuickActionKey): QuickActionKey[] =>
    chosen.map(action => action.key).filter(other => other !== key);
  const move = (key: QuickActionKey, place: number): void => {
    const others = without(key);
    onChange([...others.slice(0, place), key, ...others.slice(place)]);
  };
  return (
    <RowGroup title={t('home.actions.chosen')}>
      {chosen.length === 0 ? <Row title={t('home.actions.none')} /> : null}
      {chosen.map(({key, icon, label: name}, place) => (
        <Row
          key={key}
          icon={icon}
          title={name}
          right={
            <View style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                label={t('home.actions.moveUp', {name})}
                disabled={place === 0}
                onPress={() => move(key, place - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('home.actions.moveDown', {name})}
                disabled={place === chosen.length - 1}
                onPress={() => move(key, place + 1)}
              />
              <IconButton
                icon="minus-circle-outline"
                label={t('home.actions.remove', {name})}
                onPress={() => onChange(without(key))}
              />
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}

function Available({chosen, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const keys = chosen.map(action => action.key);
  const rest = useQuickActions().filter(({key}) => !keys.includes(key));
  return rest.length > 0 ? (
    <RowGroup title={t('home.actions.available')}>
      {rest.map(({key, icon, label: name}) => (
        <Row
          key={key}
          icon={icon}
          title={name}
          right={
            <View style={styles.buttons}>
              <IconButton
                icon="plus-circle-outline"
                label={t('home.actions.add', {name})}
                onPress={() => onChange([...keys, key])}
              />
            </View>
          }
        />
      ))}
    </RowGroup>
  ) : null;
}

export default function QuickActionEditor(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const read = useHome();
  const send = useEdit(homeApi.saveQuickActions);
  const [edit, setEdit] = useState<Record<'began' | 'now', QuickActionKey[]>>();
  const edited = edit?.now;
  const saved = read.data?.quick_actions.map(action => action.action_key) ?? [];
  const began = edit?.began ?? saved;
  const setEdited = (now: QuickActionKey[]): void => setEdit({began, now});
  const chosen = useQuickActions(edited ?? saved);
  const isSaved = useRef(false);
  const changed = edited !== undefined && edited.join() !== saved.join();
  useLeaveGuard(changed, isSaved);
  const [save, busy] = useAction(async () => {
    await send({action_keys: edited ?? saved}, {action_keys: began});
    isSaved.current = true;
    go.back();
  });
  return (
    <Screen
      footer={
        <Button
          mode="contained"
          busy={busy}
          disabled={!changed}
          onPress={() => save()}>
          {t('common.save')}
        </Button>
      }>
      <Loaded read={read}>
        {() => (
          <>
            <Chosen chosen={chosen} onChange={setEdited} />
            <Available chosen={chosen} onChange={setEdited} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', margin: -space.sm},
});
