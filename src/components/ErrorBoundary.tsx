import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { StyleSheet } from 'react-native';
import Button from './common/Button';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import StateMessage from './common/StateMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. Its button mounts the tree again from the start. */
class ErrorBoundary extends React.Component<React.PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): React.ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollBody contentContainerStyle={styles.content}>
          <StateMessage
            icon={TriangleAlert}
            color="time"
            title="Something went wrong"
            message="Lapwright couldn’t show this screen. Your saved workouts are not affected."
          >
            <Button label="Back to workouts" onPress={() => this.setState({ hasError: false })} />
          </StateMessage>
        </ScrollBody>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

export default ErrorBoundary;
