/** Stops the page from scrolling under a finger while `isHeld` says so. */
export type UsePageHeld = (isHeld: () => boolean) => void;
