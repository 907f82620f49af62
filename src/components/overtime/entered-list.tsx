import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {OvertimeDetail} from '../../../contract/overtime.ts';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useDirectory} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {Notice} from '../notice';

/** What was just recorded for several people, with each one's warnings. */
export function EnteredList({entries}: {entries: OvertimeDetail[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {nameOf} = useDirectory();
  return (
    <>
      <Notice
        tone="success"
        text={t('overtime.entered', {people: entries.length})}
      />
      {entries.map(({id, membership_id, date, start, end, warnings}) => (
        <Card
          key={id}
          title={nameOf(membership_id)}
          subtitle={`${format.date(date)} · ${start}–${end}`}
          onPress={() => go.to('OvertimeDetail', {id})}>
          {warnings.length > 0
            ? warnings.map(({code, message}) => (
                <Notice key={code} tone="warning" text={message} />
              ))
            : null}
        </Card>
      ))}
      <Button mode="contained" onPress={() => go.back()}>
        {t('overtime.done')}
      </Button>
    </>
  );
}
