import {useState, type ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  chainApi,
  maxChainLength,
  type Chain,
  type ChainLink,
} from '../../../contract/approval-chains.ts';
import {
  linkKinds,
  type LinkKind,
  type SubjectType,
} from '../../../contract/approvals.ts';
import {Button, IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {
  FormDialog,
  MemberField,
  SelectField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useEdit} from '../../hooks/use-edit';
import {useRead} from '../../store/api';
import {useDirectory} from '../../store/session';
import {layout, space, useIsWide} from '../../styles';

function useKindName(type: SubjectType): (kind: LinkKind) => string {
  const {t} = useTranslation();
  return kind =>
    type === 'task' && kind === 'manager'
      ? t('approvalsAdmin.chains.creator')
      : t(`approvals.links.${kind}`);
}

function useHolderName(type: SubjectType): (link: ChainLink) => string {
  const {t} = useTranslation();
  const {nameOf, colleagues} = useDirectory();
  const kindName = useKindName(type);
  return ({kind, member_id}) => {
    if (kind !== 'member') {
      return kindName(kind);
    }
    const name = nameOf(member_id);
    const hasLeft = name && !colleagues.some(({id}) => id === member_id);
    return hasLeft ? t('approvalsAdmin.chains.left', {name}) : name;
  };
}

function ChainDialog({
  chain,
  onDismiss,
}: {
  chain: Chain;
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const kindName = useKindName(chain.subject_type);
  const holderOf = useHolderName(chain.subject_type);
  const send = useEdit(chainApi.set, (_, steps) =>
    (steps as ChainLink[]).map(holderOf).join(' → '),
  );
  const form = useEndpointForm(chainApi.set, chain);
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'steps'});
  const steps = useWatch({control, name: 'steps'});
  return (
    <FormDialog
      form={form}
      title={t(`approvals.types.${chain.subject_type}`)}
      onSubmit={send}
      onDismiss={onDismiss}>
      {fields.map(({id}, index) => (
        <View key={id} style={layout.row}>
          <View style={[layout.fill, layout.stack]}>
            <SelectField
              control={control}
              name={`steps.${index}.kind`}
              label={t('approvalsAdmin.chains.step', {order: index + 1})}
              options={linkKinds.map(value => ({
                value,
                label: kindName(value),
              }))}
            />
            {steps[index]?.kind === 'member' ? (
              <MemberField
                control={control}
                name={`steps.${index}.member_id`}
                label={t('approvalsAdmin.person')}
              />
            ) : null}
          </View>
          <IconButton
            icon="delete-outline"
            label={t('approvalsAdmin.chains.remove', {order: index + 1})}
            disabled={fields.length === 1}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button
        icon="plus"
        disabled={fields.length >= maxChainLength}
        onPress={() => append({kind: 'admin', member_id: null})}>
        {t('approvalsAdmin.chains.add')}
      </Button>
    </FormDialog>
  );
}

function ChainCard({chain}: {chain: Chain}): ReactNode {
  const {t} = useTranslation();
  const holderOf = useHolderName(chain.subject_type);
  const [editing, setEditing] = useState(false);
  const title = t(`approvals.types.${chain.subject_type}`);
  return (
    <>
      <Card
        title={title}
        right={
          <IconButton
            icon="pencil-outline"
            label={t('approvalsAdmin.edit', {name: title})}
            onPress={() => setEditing(true)}
          />
        }>
        {chain.steps.map((link, index) => (
          <Text key={index} variant="bodyLarge">
            {`${index + 1}. ${holderOf(link)}`}
          </Text>
        ))}
      </Card>
      {editing ? (
        <ChainDialog chain={chain} onDismiss={() => setEditing(false)} />
      ) : null}
    </>
  );
}

export default function Chains(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(chainApi.list, {});
  const isWide = useIsWide();
  return (
    <Screen wide read={read}>
      <Notice tone="info" text={t('approvalsAdmin.chains.note')} />
      <Loaded read={read}>
        {({items}) => (
          <View style={isWide ? styles.grid : layout.stack}>
            {items.map(chain => (
              <View key={chain.subject_type} style={isWide && styles.cell}>
                <ChainCard chain={chain} />
              </View>
            ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  cell: {flexGrow: 1, flexBasis: '40%'},
});
