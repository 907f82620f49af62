import {secondTap, type SecondTaps} from './second-tap.types';

// A browser clicks whatever is topmost, so an invisible disc covers the place.
export const secondTaps: SecondTaps = {
  ignoreAfter({nativeEvent: click}) {
    // A press by keyboard or screen reader has no place.
    if (!(click instanceof MouseEvent) || click.detail === 0) {
      return;
    }
    const radius = secondTap.withinPoints;
    const cover = document.createElement('div');
    cover.style.cssText = `position: fixed; z-index: 10000;
      left: ${click.clientX - radius}px; top: ${click.clientY - radius}px;
      padding: ${radius}px; border-radius: 50%; touch-action: manipulation`;
    // Leaves the focus in the field that the first tap may have opened.
    cover.onmousedown = event => event.preventDefault();
    document.body.append(cover);
    // Counted from the next frame, since a tap waits while the page is busy.
    requestAnimationFrame(() =>
      setTimeout(() => cover.remove(), secondTap.withinMs),
    );
  },
  shouldCapture: () => false,
};
