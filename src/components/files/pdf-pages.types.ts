import type {Ref} from 'react';
import type {LocalFile} from '../../services/local-file.types';
import type {Zoomable} from './zoom';

export type PdfProblem = 'locked' | 'damaged';

export interface PdfPosition {
  page: number;
  pages: number;
}

export interface PdfPagesHandle extends Zoomable {
  goToPage(page: number): void;
}

/** The callbacks must keep their identity, or the document loads again. */
export interface PdfPagesProps {
  ref: Ref<PdfPagesHandle>;
  file: LocalFile;
  onPosition(position: PdfPosition): void;
  onProblem(problem: PdfProblem): void;
}
