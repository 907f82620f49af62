/** Zoom is a multiple of the size at which the content just fits. */
export const maxZoom = 5;

export const zoomStep = 1.5;

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(maxZoom, Math.max(1, zoom));
}

export interface Zoomable {
  zoomBy(factor: number): void;
}
