import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colours, sizes, surfaces } from '../theme';
import BottomBar from './BottomBar';
import Header from './Header';
import { PaneContext, TabActionContext } from './pane-context';

const PageHeader = ({ onBack, actions, withTabAction, ...header }) => {
  const { isFirst, onClose } = useContext(PaneContext);
  const tabAction = useContext(TabActionContext);
  const allActions = (
    <>
      {withTabAction && tabAction}
      {actions}
    </>
  );
  return (
    <Header
      onBack={isFirst ? undefined : onBack}
      actions={allActions}
      onClose={onClose}
      closeLabel="Close panel"
      {...header}
    />
  );
};

/**
 * A screen: a header with `title`, `onBack` and `actions`, a body that scrolls, and a `footer` of buttons, all clear of
 * the keyboard. With `fill` the body takes the space as it is, for lists and maps. `narrow` suits a short form at a
 * desk, and `tab` leaves the bottom edge to the tab bar and adds the control that all tabs share, unless
 * `ownActionsOnly`.
 */
const Page = ({ fill, narrow, tab, ownActionsOnly, footer, scrollRef, children, ...header }) => (
  <SafeAreaView style={styles.page} edges={tab ? ['top', 'left', 'right'] : undefined}>
    {header.title ? (
      <PageHeader withTabAction={tab && !ownActionsOnly} width={narrow ? sizes.form : undefined} {...header} />
    ) : null}
    <KeyboardAvoidingView style={styles.fill} behavior="padding">
      {fill ? (
        children
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[surfaces.content, narrow && styles.narrow]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  narrow: { maxWidth: sizes.form },
});

export default Page;
