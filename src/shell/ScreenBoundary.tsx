import { router } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

type State = { crashed: boolean };

/** Keeps a rendering error to its screen, so that the others and the background services go on. */
class ScreenBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  private retry = (): void => this.setState({ crashed: false });

  private leave = (): void => {
    if (router.canDismiss()) router.dismissAll();
    else this.retry();
    router.navigate('/');
  };

  override render(): ReactNode {
    return this.state.crashed ? <CrashScreen retry={this.retry} onLeave={this.leave} /> : this.props.children;
  }
}

/** For a navigator's `screenLayout`. */
export function withScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
