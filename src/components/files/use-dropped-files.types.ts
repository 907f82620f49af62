import type {Picked, PickOptions} from '../../services/pickers.types';

/** Takes dropped and pasted files. True while some hover over the window. */
export type UseDroppedFiles = (
  onPicked: (picked: Picked) => void,
  options: PickOptions,
) => boolean;
