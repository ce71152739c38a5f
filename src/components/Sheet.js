import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, space, surfaces } from '../theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

const SNAP_POINTS = ['92%'];

const Handle = () => <View style={styles.handle} />;
const Background = ({ style }) => <View style={[style, styles.background]} />;

/** A screen that is a bottom sheet. It can be pulled down to close unless it is `held`. */
const Sheet = ({ title, held, onClose, children }) => {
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
        enablePanDownToClose={!held}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + space.gutter }]}>
            <Row>
              <Text kind="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <Button title="Close" icon="close" iconOnly look="secondary" onPress={onClose} />
            </Row>
            {children}
          </View>
        </BottomSheetScrollView>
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
    margin: space.gutter,
    backgroundColor: colours.inputEdge,
  },
  content: { ...surfaces.column, paddingHorizontal: space.gutter, gap: space.gutter },
  title: { flex: 1 },
});

export default Sheet;
