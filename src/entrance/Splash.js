import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';

/** Shown while the app opens. public/index.html draws the same before any script has arrived. */
const Splash = (props) => (
  <View style={styles.page}>
    <EmptyState icon="location" title="Field Service" hint="Opening…" {...props} />
  </View>
);

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });

export default Splash;
