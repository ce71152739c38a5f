import { ScrollView, StyleSheet } from 'react-native';
import Page from '../../components/Page';
import { space, surfaces } from '../../theme';
import BottomBar from './BottomBar';

/** A page that scrolls above its `footer` of buttons. */
const ActionPage = ({ footer, scrollRef, children, ...props }) => (
  <Page fill {...props}>
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
    {footer ? <BottomBar>{footer}</BottomBar> : null}
  </Page>
);

const styles = StyleSheet.create({ content: { ...surfaces.column, padding: space.gutter, gap: space.gutter } });

export default ActionPage;
