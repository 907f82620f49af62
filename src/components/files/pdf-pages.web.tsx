import {type ReactElement, useEffect, useImperativeHandle, useRef} from 'react';
import type {PdfPagesHandle, PdfPagesProps} from './pdf-pages.types';

export function PdfPages({
  ref,
  file,
  onPosition,
  onProblem,
}: PdfPagesProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const shown = useRef<PdfPagesHandle>(undefined);

  useImperativeHandle(ref, () => ({
    goToPage: page => shown.current?.goToPage(page),
    zoomBy: factor => shown.current?.zoomBy(factor),
  }));

  useEffect(() => {
    const closing = new AbortController();
    const {signal} = closing;
    async function show(element: HTMLDivElement): Promise<void> {
      // pdf.js is larger than the rest of the app, so it loads on first use.
      const {showPdf} = await import('./pdf-engine.web');
      shown.current = await showPdf(element, file, {onPosition, signal});
    }
    if (container.current) {
      show(container.current).catch((error: Error) => {
        if (!signal.aborted) {
          onProblem(error.name === 'PasswordException' ? 'locked' : 'damaged');
        }
      });
    }
    return () => closing.abort();
  }, [file, onPosition, onProblem]);

  return (
    <div
      ref={container}
      className="pdf-pages"
      role="document"
      aria-label={file.name}
      tabIndex={0}>
      <div className="pdfViewer" />
    </div>
  );
}
