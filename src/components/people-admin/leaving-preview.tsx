import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {planKinds, type Leaving} from '../../../contract/leaving.ts';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {layout} from '../../styles';
import {Card} from '../card';
import {Notice} from '../notice';
import {Fact, Row} from '../rows';
import {LeftItems} from './left-items';

/** What follows from a leaving date with no choice to make. */
export function LeavingPreview({
  leaving: {items, cancelled, unused_leave},
}: {
  leaving: Leaving;
}): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const go = useGo();
  const inventory = items.filter(({kind}) => kind === 'inventory');
  const cancels = planKinds.some(kind =>
    items.some(item => item.kind === kind),
  );
  return (
    <>
      <Card title={t('leaving.unused')}>
        {/* Annual leave comes first, and only it is paid out. */}
        {unused_leave.slice(0, 1).map(({names, days}) => (
          <Fact key={names.en} label={names[language]}>
            {days < 0
              ? t('leaving.overdrawn', {days: format.days(-days)})
              : format.days(days)}
          </Fact>
        ))}
      </Card>
      {cancels ? (
        <Card
          title={t('leaving.toCancel')}
          subtitle={t('leaving.toCancelHint')}>
          {planKinds.map(kind => (
            <LeftItems key={kind} kind={kind} among={items} />
          ))}
        </Card>
      ) : null}
      {cancelled.length > 0 ? (
        <Card title={t('leaving.cancelled')}>
          {planKinds.map(kind => (
            <LeftItems key={kind} kind={kind} among={cancelled} />
          ))}
        </Card>
      ) : null}
      {inventory.length > 0 ? (
        <Card
          title={t('leaving.toReturn')}
          subtitle={t('leaving.toReturnHint')}>
          <View style={layout.bleed}>
            {inventory.map(({id, title}) => (
              <Row
                key={id}
                title={title[language]}
                onPress={() => go.to('ServiceEntry', {tab: 'inventory', id})}
              />
            ))}
          </View>
        </Card>
      ) : null}
      {items.length === 0 ? (
        <Notice tone="success" text={t('leaving.nothingLeft')} />
      ) : null}
    </>
  );
}
