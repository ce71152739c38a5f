import Notice from '../../components/Notice';
import { IN_EXPO_GO } from '../../services/platform/expo-go';
import { colours } from '../../theme';

const ExpoGoNotice = () =>
  IN_EXPO_GO && (
    <Notice colour={colours.warning}>
      Expo Go has no keychain and no background location. You sign in each time, and sharing and proximity alerts stop
      when you leave the app. A development build has both.
    </Notice>
  );

export default ExpoGoNotice;
