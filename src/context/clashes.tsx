import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import {ClashDialog, type Clash} from '../components/clash-dialog';

/** Resolves to the fields in which the saved value is to stay, or to nothing if the user backs out. */
type AskWhichToKeep = (clashes: Clash[]) => Promise<string[] | undefined>;

interface Asked {
  clashes: Clash[];
  onAnswer: (keptAsSaved: string[] | undefined) => void;
}

const ClashContext = createContext<AskWhichToKeep | undefined>(undefined);

export function ClashProvider({children}: {children: ReactNode}): ReactNode {
  const [asked, setAsked] = useState<Asked>();
  const ask = useCallback<AskWhichToKeep>(
    clashes =>
      new Promise<string[] | undefined>(onAnswer =>
        setAsked({clashes, onAnswer}),
      ).finally(() => setAsked(undefined)),
    [],
  );
  return (
    <ClashContext value={ask}>
      {children}
      {asked ? <ClashDialog {...asked} /> : null}
    </ClashContext>
  );
}

export function useAskWhichToKeep(): AskWhichToKeep {
  const ask = useContext(ClashContext);
  if (!ask) {
    throw new Error('ClashProvider is missing');
  }
  return ask;
}
