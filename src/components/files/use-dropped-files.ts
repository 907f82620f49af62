import type {UseDroppedFiles} from './use-dropped-files.types';

/** On a phone, files from other apps arrive through the share sheet. */
export const useDroppedFiles: UseDroppedFiles = () => false;
