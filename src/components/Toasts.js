import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colours, sizes, space } from '../theme';
import Card from './Card';
import Text from './Text';
import Touch from './Touch';

const toastOf =
  (stripe) =>
  ({ text1, isVisible, onPress, hide }) =>
    isVisible && (
      <View role="alert" style={styles.toast}>
        <Touch
          label={text1}
          onPress={() => {
            hide();
            onPress();
          }}
        >
          <Card stripe={stripe} style={styles.card}>
            <Text>{text1}</Text>
          </Card>
        </Touch>
      </View>
    );

const LOOKS = { info: toastOf(colours.cream), error: toastOf(colours.danger) };

// Toasts sit below the header, so that they never cover its buttons. A tap puts one away.
const Toasts = () => <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + sizes.header + space.gap} />;

const styles = StyleSheet.create({ toast: { width: '92%', maxWidth: 480 }, card: { borderColor: colours.cream } });

export default Toasts;
