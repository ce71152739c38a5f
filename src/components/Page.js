import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colours, space, surfaces } from '../theme';
import Button from './Button';
import Text from './Text';

/**
 * A screen: a header with `title`, `onBack` and `actions`, then a body that scrolls and avoids the keyboard.
 * With `fill` the body takes the space as it is, for lists and maps. `tab` leaves the bottom edge to the tab bar.
 */
const Page = ({ title, onBack, actions, fill, tab, children }) => (
  <SafeAreaView style={styles.page} edges={tab ? ['top', 'left', 'right'] : undefined}>
    {title ? (
      <View style={styles.header}>
        {onBack && <Button title="Back" icon="chevron-back" iconOnly look="secondary" onPress={onBack} />}
        <Text kind="title" role="heading" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {actions}
      </View>
    ) : null}
    <KeyboardAvoidingView style={styles.fill} behavior="padding">
      {fill ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  header: {
    ...surfaces.row,
    minHeight: 65,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderBottomWidth: 1,
    borderBottomColor: colours.edge,
  },
  content: { ...surfaces.column, padding: space.gutter, gap: space.gutter },
});

export default Page;
