import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, space, surfaces } from '../theme';
import BottomBar from './BottomBar';
import Header from './Header';

const SNAP_POINTS = ['100%'];

const Handle = () => <View style={styles.handle} hitSlop={space.dialog} />;
const Background = ({ style }) => <View style={[style, styles.background]} />;

/** A screen that is a bottom sheet, laid out as a Page is. It can be pulled down to close unless it is `held`. */
const Sheet = ({ title, held, footer, onClose, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        topInset={top}
        enableDynamicSizing={false}
        // The stack slides it in.
        animateOnMount={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={!held}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <View style={[styles.body, { paddingBottom: bottom }]}>
          <Header title={title} onClose={onClose} />
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={surfaces.content}>{children}</View>
          </BottomSheetScrollView>
          {footer ? <BottomBar>{footer}</BottomBar> : null}
        </View>
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  background: { backgroundColor: colours.card, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    marginTop: space.tight,
    backgroundColor: colours.inputEdge,
  },
  body: { flex: 1 },
});

export default Sheet;
