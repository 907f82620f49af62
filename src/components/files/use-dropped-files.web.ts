import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {takeFiles} from '../../services/pickers.web';
import type {UseDroppedFiles} from './use-dropped-files.types';

interface Receiver {
  take(files: FileList): void;
  setHovering(hovering: boolean): void;
}

// The whole window takes files. They go to the control that appeared last,
// which is the one in a dialog when a dialog is open.
const receivers: Receiver[] = [];

function onDrag(event: DragEvent): void {
  const receiver = receivers.at(-1);
  if (!receiver || !event.dataTransfer?.types.includes('Files')) {
    return;
  }
  event.preventDefault();
  if (event.type === 'drop') {
    receiver.take(event.dataTransfer.files);
  }
  const movesWithin =
    event.type === 'dragleave' && event.relatedTarget !== null;
  receiver.setHovering(event.type === 'dragover' || movesWithin);
}

function onPaste(event: ClipboardEvent): void {
  const {clipboardData: clipboard, target} = event;
  const receiver = receivers.at(-1);
  // Cells copied from a spreadsheet come with a picture of themselves.
  const isTyping =
    target instanceof Element &&
    target.matches('input, textarea') &&
    clipboard?.types.includes('text/plain');
  if (receiver && clipboard?.files.length && !isTyping) {
    event.preventDefault();
    receiver.take(clipboard.files);
  }
}

for (const type of ['dragover', 'dragleave', 'drop'] as const) {
  window.addEventListener(type, onDrag);
}
window.addEventListener('paste', onPaste);

export const useDroppedFiles: UseDroppedFiles = (onPicked, options) => {
  const isFocused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const take = useRef<Receiver['take']>(undefined);
  take.current = files => onPicked(takeFiles(files, options));

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const receiver: Receiver = {
      take: files => take.current?.(files),
      setHovering,
    };
    receivers.push(receiver);
    return () => void receivers.splice(receivers.indexOf(receiver), 1);
  }, [isFocused]);

  return hovering;
};
