import i18next, {type TFunction} from 'i18next';
import {createContext, type ReactNode, useContext, useMemo} from 'react';
import {useTranslation as useI18next} from 'react-i18next';

const TranslationContext = createContext<{t: TFunction}>({t: i18next.t});

export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {t} = useI18next();
  const value = useMemo(() => ({t}), [t]);
  return <TranslationContext value={value}>{children}</TranslationContext>;
}

/** One subscription serves the whole app: the library's hook is costly per row. */
export function useTranslation(): {t: TFunction} {
  return useContext(TranslationContext);
}
