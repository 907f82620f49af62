import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import {useToast} from '../../../context/feedback';

interface BringIntoView {
  page: RefObject<ScrollView | null>;
  /** The `onLayout` of all that is above the log. */
  measure: (event: LayoutChangeEvent) => void;
  /** `offset` is how far down the log to go. */
  bring: (place: 'log' | 'files', offset?: number) => void;
}

/** Long enough for the new row to be laid out, and for the keyboard to go. */
const settleMs = 150;

/** Scrolls a task to the newest entry of its log, or to its files, which come last. */
export function useBringIntoView(): BringIntoView {
  const page = useRef<ScrollView>(null);
  const toast = useToast();
  const logTop = useRef(0);
  return {
    page,
    measure: event => (logTop.current = event.nativeEvent.layout.height),
    bring(place, offset = 0) {
      // An earlier toast would cover what was added.
      toast.hide();
      setTimeout(
        () =>
          place === 'log'
            ? page.current?.scrollTo({y: logTop.current + offset})
            : page.current?.scrollToEnd(),
        settleMs,
      );
    },
  };
}
