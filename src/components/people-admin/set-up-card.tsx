import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberApi, setUpSteps} from '../../../contract/members.ts';
import {useGo} from '../../navigation/go';
import {routeNamed} from '../../navigation/routes';
import {skip, useRead} from '../../store/api';
import {useMayCall} from '../../store/session';
import {Card} from '../card';
import {Meter} from '../meter';

/** Shown only to an administrator in the browser, while set-up steps remain. */
export function SetUpCard(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const wanted = useMayCall(memberApi.setUp) && routeNamed('AdminSetup');
  const done = useRead(memberApi.setUp, wanted ? {} : skip).data?.done;
  const next = done && setUpSteps.find(step => !done.includes(step));
  if (!next) {
    return null;
  }
  return (
    <Card
      title={t('peopleAdmin.setUp.cardTitle')}
      subtitle={t('peopleAdmin.setUp.next', {
        step: t(`peopleAdmin.setUp.${next}.title`),
      })}
      onPress={() => go.to('AdminSetup')}>
      <Meter
        label={t('peopleAdmin.setUp.progress', {
          done: done.length,
          total: setUpSteps.length,
        })}
        fraction={done.length / setUpSteps.length}
      />
    </Card>
  );
}
