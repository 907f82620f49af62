import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  memberApi,
  setUpSteps,
  type SetUpStep,
} from '../../../contract/members.ts';
import {organisationApi} from '../../../contract/organisations.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {Icon} from '../../components/icon';
import {useEffectCheck} from '../../components/leave-admin/use-effect-check';
import {Loaded} from '../../components/loaded';
import {Meter} from '../../components/meter';
import {Screen} from '../../components/screen';
import {useAction} from '../../hooks/use-action';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useAppTheme} from '../../themes';

const screens = {
  work_week: 'AdminOrganisation',
  people: 'AdminPeopleImport',
  invitations: 'AdminInvitations',
  chain: 'AdminChains',
  payslips: 'AdminPayslips',
} as const satisfies Record<SetUpStep, string>;

/** The one question of the first step, answered in place. */
function SaturdayButtons(): ReactNode {
  const {t} = useTranslation();
  const [update] = useWrite(organisationApi.update);
  const {agrees, dialog} = useEffectCheck();
  const [choose, busy] = useAction(async (work_days: number[]) => {
    if (await agrees({work_days})) {
      await update({work_days});
    }
  });
  return (
    <>
      <Button
        mode="contained"
        disabled={busy}
        onPress={() => choose([1, 2, 3, 4, 5])}>
        {t('peopleAdmin.setUp.withoutSaturday')}
      </Button>
      <Button
        mode="contained"
        disabled={busy}
        onPress={() => choose([1, 2, 3, 4, 5, 6])}>
        {t('peopleAdmin.setUp.withSaturday')}
      </Button>
      {dialog}
    </>
  );
}

function Step({step, done}: {step: SetUpStep; done: SetUpStep[]}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const go = useGo();
  const isDone = done.includes(step);
  const asksSaturday = step === 'work_week' && !isDone;
  const isNext = step === setUpSteps.find(other => !done.includes(other));
  const title = t(`peopleAdmin.setUp.${step}.title`);
  return (
    <Card
      title={title}
      subtitle={
        isDone
          ? t('peopleAdmin.setUp.done')
          : t(`peopleAdmin.setUp.${step}.why`)
      }
      left={
        <Icon
          source={isDone ? 'check-circle' : 'circle-outline'}
          size={28}
          color={isDone ? tones.success.text : colors.outline}
        />
      }
      right={
        isDone && (
          <Icon
            source="chevron-right"
            size={22}
            color={colors.onSurfaceVariant}
          />
        )
      }
      onPress={isDone ? () => go.to(screens[step]) : undefined}
      actions={
        !isDone && (
          <>
            <Button
              mode={isNext && !asksSaturday ? 'contained' : 'text'}
              onPress={() => go.to(screens[step])}>
              {t(`peopleAdmin.setUp.${step}.action`)}
            </Button>
            {asksSaturday && <SaturdayButtons />}
          </>
        )
      }
    />
  );
}

export default function SetUp(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(memberApi.setUp, {});
  return (
    <Screen read={read}>
      <Loaded read={read}>
        {({done}) => (
          <>
            <Meter
              label={t('peopleAdmin.setUp.progress', {
                done: done.length,
                total: setUpSteps.length,
              })}
              fraction={done.length / setUpSteps.length}
            />
            {setUpSteps.map(step => (
              <Step key={step} step={step} done={done} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
