import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {yearOf} from '../../../contract/dates.ts';
import {leaveEffectApi} from '../../../contract/leave-effects.ts';
import {organisationApi} from '../../../contract/organisations.ts';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useRead, useWrite} from '../../store/api';
import {layout} from '../../styles';
import {Button} from '../button';
import {Card} from '../card';
import {Text} from '../text';
import {useEffectCheck} from './use-effect-check';

/** Offers today's default terms to an organisation that was set up with others. */
export function TermsOffer(): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const thisYear = yearOf(useFormat().today());
  const isOpen = useRead(leaveEffectApi.offer, {}).data?.is_open;
  const country = useRead(organisationApi.get, {}).data?.country;
  const [answer] = useWrite(leaveEffectApi.answerOffer);
  const {agrees, dialog} = useEffectCheck();
  const [adopt, busy] = useAction(async (from_year: number) => {
    const warning = (): string =>
      t('leaveAdmin.offer.effect', {year: from_year});
    if (await agrees({default_terms: {from_year}}, {warning})) {
      await answer({from_year});
    }
  });
  const [keep] = useAction(async () => {
    const sure = await confirm({
      title: t('leaveAdmin.offer.keep'),
      message: t('leaveAdmin.offer.keepMessage'),
      confirmLabel: t('leaveAdmin.offer.keep'),
    });
    if (sure) {
      await answer({from_year: null});
    }
  });
  return isOpen ? (
    <Card title={t('leaveAdmin.offer.title')}>
      <Text variant="bodyMedium">
        {t(`leaveAdmin.offer.${country === 'TR' ? 'turkey' : 'elsewhere'}`)}
      </Text>
      <View style={layout.wrap}>
        {[thisYear, thisYear + 1].map(year => (
          <Button
            key={year}
            mode="outlined"
            disabled={busy}
            onPress={() => adopt(year)}>
            {t('leaveAdmin.offer.see', {year})}
          </Button>
        ))}
        <Button onPress={() => keep()}>{t('leaveAdmin.offer.keep')}</Button>
      </View>
      {dialog}
    </Card>
  ) : null;
}
