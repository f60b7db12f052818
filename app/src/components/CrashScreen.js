import { Component } from 'react';
import { EmptyState, Screen } from './ui';

/** Shows its children, or a way back in when one of them fails to draw. */
export class CrashScreen extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Portfolio Podcast">
        <EmptyState
          icon="construct-outline"
          title="This screen could not be shown"
          message="Your portfolios are still saved on this device."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
