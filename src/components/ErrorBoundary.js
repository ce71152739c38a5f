import { ErrorBoundary as Boundary } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';

const Apology = ({ resetErrorBoundary }) => (
  <ScrollView contentContainerStyle={styles.page}>
    <EmptyState icon="warning-outline" title="Something went wrong" hint="Everything that you saved is kept.">
      <Button title="Back to the start" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  </ScrollView>
);

/** Takes the place of children that threw, and offers to mount them afresh. */
const ErrorBoundary = ({ onError, children }) => (
  <Boundary FallbackComponent={Apology} onError={(error) => onError(error)}>
    {children}
  </Boundary>
);

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });

export default ErrorBoundary;
