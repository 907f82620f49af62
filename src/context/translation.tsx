import i18next, {type TFunction} from 'i18next';
import {createContext, type ReactNode, useContext, useMemo} from 'react';
import {useTranslation as useI18next} from 'react-i18next';

const TranslationContext = createContext<{t: TFunction}>({t: i18next.t});

/** A text with nothing to fill in is read directly, at a fraction of the cost. */
function withShortCut(t: TFunction): TFunction {
  const {language} = i18next;
  const translate = t as (key: string, options?: object) => string;
  const quick: typeof translate = (key, options) =>
    (!options && i18next.getResource(language, 'translation', key)) ||
    translate(key, options);
  return quick as TFunction;
}

export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {t} = useI18next();
  const value = useMemo(() => ({t: withShortCut(t)}), [t]);
  return <TranslationContext value={value}>{children}</TranslationContext>;
}

/** One subscription serves the whole app: the library's hook is costly per row. */
export function useTranslation(): {t: TFunction} {
  return useContext(TranslationContext);
}
