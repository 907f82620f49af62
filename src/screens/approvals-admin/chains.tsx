import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {chainApi, type Chain} from '../../../contract/approval-chains.ts';
import {ChainDialog} from '../../components/approvals-admin/chain-dialogs';
import {LeaveChains} from '../../components/approvals-admin/leave-chains';
import {useLinkNames} from '../../components/approvals-admin/use-link-names';
import {IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useRead} from '../../store/api';
import {layout, space, useIsWide} from '../../styles';

function ChainCard({chain}: {chain: Chain}): ReactNode {
  const {t} = useTranslation();
  const {linkName} = useLinkNames(chain.subject_type);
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
            {`${index + 1}. ${linkName(link)}`}
          </Text>
        ))}
      </Card>
      {editing ? (
        <ChainDialog
          title={title}
          chain={chain}
          onDismiss={() => setEditing(false)}
        />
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
          <>
            <View style={isWide ? styles.grid : layout.stack}>
              {items.map(chain => (
                <View key={chain.subject_type} style={isWide && styles.cell}>
                  <ChainCard chain={chain} />
                </View>
              ))}
            </View>
            <LeaveChains
              general={
                items.find(chain => chain.subject_type === 'leave')?.steps ?? []
              }
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  cell: {flexGrow: 1, flexBasis: '40%'},
});
