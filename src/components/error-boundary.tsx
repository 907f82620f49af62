import {Component, Fragment, type ComponentType, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {page} from '../context/page';
import {EmptyState} from './empty-state';

interface Props {
  /** What to draw the message in. */
  frame?: ComponentType<{children: ReactNode}>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  render(): ReactNode {
    const {frame: Frame = Fragment, children} = this.props;
    const retry = page.reload ?? (() => this.setState({crashed: false}));
    return this.state.crashed ? (
      <Frame>
        <Translation>
          {t => (
            <EmptyState
              icon="alert-circle-outline"
              title={t('common.errors.crashed')}
              hint={t('common.errors.crashedHint')}
              action={{label: t('common.retry'), onPress: retry}}
            />
          )}
        </Translation>
      </Frame>
    ) : (
      children
    );
  }
}
