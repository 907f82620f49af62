// The legacy build also runs in browsers that are a few years old. The viewer
// finds the library through a global, so the library is imported first.
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {EventBus, PDFViewer} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb?url&no-inline';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb?url&no-inline';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm?url&no-inline';
import {contentOf, type LocalFile} from '../../services/local-file.web';
import './pdf-pages.css';
import type {PdfPagesHandle, PdfPosition} from './pdf-pages.types';
import {clampZoom} from './zoom';

GlobalWorkerOptions.workerSrc = workerUrl;

const widestPage = 900;
const pageMargins = 16;
const redrawDelayMs = 150;

const resources: Record<string, string> = {
  'FoxitSymbol.pfb': symbolFont,
  'FoxitDingbats.pfb': dingbatsFont,
  'openjpeg.wasm': jpeg2000Decoder,
};

/** Gives pdf.js the few files that it has no substitute for, from our build. */
class BundledResources {
  async fetch({filename}: {filename: string}): Promise<Uint8Array> {
    const url = resources[filename];
    if (!url) {
      throw new Error(`${filename} is not bundled`);
    }
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

type Zoom = (factor: number, origin?: [number, number]) => void;

/** Keeps the page as wide as its container times the zoom. */
function fitToWidth(viewer: PDFViewer, signal: AbortSignal): Zoom {
  const {container} = viewer;
  let zoom = 1;
  const zoomBy: Zoom = (factor, origin) => {
    zoom = clampZoom(zoom * factor);
    const fitting = Math.min(container.clientWidth - pageMargins, widestPage);
    if (fitting > 0) {
      viewer.updateScale({
        scaleFactor: (fitting * zoom) / viewer.getPageView(0).width,
        drawingDelay: factor === 1 ? -1 : redrawDelayMs,
        origin,
      });
    }
  };
  viewer.currentScale = 1;
  const resizing = new ResizeObserver(() => zoomBy(1));
  resizing.observe(container);
  signal.addEventListener('abort', () => resizing.disconnect());
  return zoomBy;
}

function zoomByGestures(
  container: HTMLElement,
  zoomBy: Zoom,
  signal: AbortSignal,
): void {
  const zoomAt = (factor: number, x: number, y: number): void => {
    const {left, top} = container.getBoundingClientRect();
    zoomBy(factor, [x - left, y - top]);
  };
  let lastSpan: number | undefined;
  const onTouch = (event: TouchEvent): void => {
    const [a, b] = Array.from(event.touches);
    const span =
      a && b && Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
    if (span && lastSpan && event.type === 'touchmove') {
      const [x, y] = [a.clientX + b.clientX, a.clientY + b.clientY];
      zoomAt(span / lastSpan, x / 2, y / 2);
    }
    lastSpan = span;
  };
  // A pinch on a trackpad arrives as the wheel with Ctrl held.
  const onWheel = (event: WheelEvent): void => {
    if (event.ctrlKey) {
      event.preventDefault();
      zoomAt(Math.exp(-event.deltaY / 200), event.clientX, event.clientY);
    }
  };
  container.addEventListener('touchstart', onTouch, {signal, passive: true});
  container.addEventListener('touchmove', onTouch, {signal, passive: true});
  container.addEventListener('wheel', onWheel, {signal, passive: false});
}

interface Watching {
  onPosition(position: PdfPosition): void;
  /** Closes the document and frees its memory. */
  signal: AbortSignal;
}

export async function showPdf(
  container: HTMLDivElement,
  file: LocalFile,
  {onPosition, signal}: Watching,
): Promise<PdfPagesHandle> {
  const data = await (await contentOf(file)).arrayBuffer();
  signal.throwIfAborted();
  const loading = getDocument({
    data,
    isEvalSupported: false,
    BinaryDataFactory: BundledResources,
  });
  signal.addEventListener('abort', () => void loading.destroy());
  const pdf = await loading.promise;

  const eventBus = new EventBus();
  // The viewer takes `abortSignal`, though its typings leave it out.
  const options = {
    container,
    eventBus,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    abortSignal: signal,
  };
  const viewer = new PDFViewer(options);
  const report = (): void =>
    onPosition({page: viewer.currentPageNumber, pages: pdf.numPages});
  eventBus.on('pagechanging', report, {signal});
  await new Promise((resolve, reject) => {
    eventBus.on('pagesinit', resolve, {signal});
    viewer.setDocument(pdf);
    viewer.pagesPromise.catch(reject);
  });

  const zoomBy = fitToWidth(viewer, signal);
  zoomByGestures(container, zoomBy, signal);
  report();
  return {
    zoomBy,
    goToPage(page) {
      viewer.currentPageNumber = page;
    },
  };
}
