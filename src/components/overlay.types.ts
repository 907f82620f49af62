import type {ReactNode} from 'react';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}
