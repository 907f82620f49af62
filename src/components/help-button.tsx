import {lazy, Suspense, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenText} from '../context/language';
import {IconButton} from './button';

// The sheet brings the animation libraries, which a first visit does not need.
const HelpSheet = lazy(() => import('./help-sheet'));

export function HelpButton({screen}: {screen: string}): ReactNode {
  const {t} = useTranslation();
  const textOf = useScreenText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('common.help')}
        onPress={() => setOpen(true)}
      />
      <Suspense>
        {open ? (
          <HelpSheet {...textOf(screen)} onDismiss={() => setOpen(false)} />
        ) : null}
      </Suspense>
    </>
  );
}
