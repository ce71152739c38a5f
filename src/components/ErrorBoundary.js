import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';

/** Takes the place of children that threw, and offers to mount them afresh. React has no hook for this. */
class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState icon="warning-outline" title="Something went wrong" hint="Everything that you saved is kept.">
          <Button title="Back to the start" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });

export default ErrorBoundary;
