import {
  type ReactElement,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import Pdf, {type PdfRef} from 'react-native-pdf';
import type {PdfPagesProps} from './pdf-pages.types';
import {useCloseWhenDrawn} from './use-close-when-drawn';
import {useDisplayedUri} from './use-displayed-uri';
import {clampZoom, maxZoom} from './zoom';

const fitWidth = 0;

export function PdfPages({
  ref,
  file,
  onPosition,
  onProblem,
}: PdfPagesProps): ReactElement | null {
  const uri = useDisplayedUri(file);
  const source = useMemo(() => ({uri}), [uri]);
  const pdf = useRef<PdfRef>(null);
  // Feeding a pinch back in as a prop would redraw the page under the fingers.
  const pinchedZoom = useRef(1);
  const [zoom, setZoom] = useState(1);
  const moved = useCloseWhenDrawn();

  useImperativeHandle(ref, () => ({
    goToPage: page => pdf.current?.setPage(page),
    zoomBy(factor) {
      pinchedZoom.current = clampZoom(pinchedZoom.current * factor);
      setZoom(pinchedZoom.current);
    },
  }));

  return uri ? (
    <Pdf
      ref={pdf}
      source={source}
      trustAllCerts={false}
      fitPolicy={fitWidth}
      scale={zoom}
      maxScale={maxZoom}
      onScaleChanged={scale => {
        moved();
        pinchedZoom.current = scale;
      }}
      onLoadComplete={pages => {
        moved();
        onPosition({page: 1, pages});
      }}
      onPageChanged={(page, pages) => {
        moved();
        onPosition({page, pages});
      }}
      onError={error =>
        onProblem(/password/i.test(error.message) ? 'locked' : 'damaged')
      }
      style={styles.pages}
    />
  ) : null;
}

const styles = StyleSheet.create({
  pages: {flex: 1, backgroundColor: 'transparent'},
});
