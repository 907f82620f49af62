/* The layout that pdf.js expects of its pages. Its own sheet is 260 kB, nearly
   all of it for editing tools, and restyles the whole document. */

.pdf-pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdf-pages .page {
  --user-unit: 1;
  --total-scale-factor: calc(var(--scale-factor) * var(--user-unit));
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: relative;
  margin: 8px auto;
  background: white;
  box-shadow: 0 1px 3px rgb(0 0 0 / 30%);
}

.pdf-pages :is(.canvasWrapper, canvas, .textLayer) {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* Invisible text over the picture, for selecting and for screen readers. */
.pdf-pages .textLayer {
  line-height: 1;
  text-size-adjust: none;
}

.pdf-pages .textLayer :is(span, br) {
  --font-height: 0;
  --scale-x: 1;
  --rotate: 0deg;
  position: absolute;
  color: transparent;
  font-size: calc(var(--total-scale-factor) * var(--font-height));
  white-space: pre;
  transform: rotate(var(--rotate)) scaleX(var(--scale-x));
  transform-origin: 0 0;
}

.pdf-pages .textLayer .markedContent {
  display: contents;
}

.pdf-pages .textLayer ::selection {
  background: rgb(0 90 255 / 25%);
}

/* Links and form fields are drawn with the page, and do nothing. */
.pdf-pages .annotationLayer,
.hiddenCanvasElement,
#hiddenCopyElement {
  display: none;
}
