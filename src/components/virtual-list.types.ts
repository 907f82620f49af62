import type {ReactElement, ReactNode} from 'react';
import type {RefreshControlProps} from 'react-native';

export interface VirtualListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Items of one kind are drawn alike, so that a row can be used again. */
  kindOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  onNearEnd?: () => void;
}
