import {useCallback, useMemo, useState} from 'react';

export interface Selection {
  /** Absent while the user is not selecting. */
  ids?: ReadonlySet<string>;
  set: (ids: string[]) => void;
  /** Also starts selecting. It keeps its identity, so rows are not drawn again. */
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback(
    (id: string) =>
      setIds(before => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [],
  );
  return useMemo(
    () => ({
      ids,
      toggle,
      set: chosen => setIds(new Set(chosen)),
      end: () => setIds(undefined),
    }),
    [ids, toggle],
  );
}
