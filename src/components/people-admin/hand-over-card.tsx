import {Fragment, useCallback, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InputOf} from '../../../contract/endpoint.ts';
import {
  leftKindNames,
  workKinds,
  type leavingApi,
  type LeftItem,
} from '../../../contract/leaving.ts';
import type {Colleague} from '../../../contract/members.ts';
import {useLanguage} from '../../context/language';
import {Card} from '../card';
import {Divider} from '../divider';
import {MemberField, MemberSelect} from '../form';
import type {EndpointForm} from '../form/use-endpoint-form';
import {LeftItems} from './left-items';

interface Props {
  form: EndpointForm<InputOf<typeof leavingApi.record>>;
  leaverId: string;
  items: LeftItem[];
  isImmediate: boolean;
}

/** Each kind of open work, with the choice of who takes it. */
export function HandOverCard({
  form,
  leaverId,
  items,
  isImmediate,
}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const {control} = form;
  const takers = useWatch({control, name: 'takers'});
  const others = useCallback(({id}: Colleague) => id !== leaverId, [leaverId]);
  const kinds = workKinds.filter(kind =>
    items.some(item => item.kind === kind),
  );
  const [first, ...rest] = kinds.map(kind => takers?.[kind]);
  if (kinds.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('leaving.handOver')}
      subtitle={t(
        isImmediate ? 'leaving.handOverNow' : 'leaving.handOverLater',
      )}>
      {rest.length > 0 ? (
        <MemberSelect
          optional
          label={t('leaving.allTo')}
          only={others}
          value={rest.every(id => id === first) ? first : null}
          onChange={id =>
            kinds.forEach(kind =>
              form.setValue(`takers.${kind}`, id, {shouldDirty: true}),
            )
          }
        />
      ) : null}
      {kinds.map(kind => (
        <Fragment key={kind}>
          {rest.length > 0 ? <Divider /> : null}
          <LeftItems kind={kind} among={items} />
          <MemberField
            optional
            control={control}
            name={`takers.${kind}`}
            label={t('leaving.takerOf', {kind: leftKindNames[kind][language]})}
            only={others}
          />
        </Fragment>
      ))}
    </Card>
  );
}
