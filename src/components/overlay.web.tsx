import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import {Portal} from 'react-native-paper';
import type {OverlayProps} from './overlay.types';
import {useInFront} from '../hooks/use-in-front';

/** The browser's modal keeps the focus inside and closes on Escape. */
export function Overlay({label, onDismiss, children}: OverlayProps): ReactNode {
  return useInFront() ? (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <Portal.Host>{children}</Portal.Host>
    </Modal>
  ) : null;
}
