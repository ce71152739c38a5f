import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useAnyUnsaved } from '../../components/unsaved-work';
import { browser } from '../../services/platform/browser';
import { useBrowser } from '../../stores/browser.store';
import { colours, space, surfaces } from '../../theme';
import BrowserFacts from './BrowserFacts';

const PLAIN_HTTP = {
  icon: 'lock-open-outline',
  colour: colours.warning,
  words: 'Not encrypted. HTTPS would add your location, installing, and opening with no signal.',
  action: 'Details',
  title: 'This server has no HTTPS',
};

const NOT_INSTALLED = {
  icon: 'download-outline',
  words: 'Put the app on your home screen before you start work.',
  action: 'Show me',
  title: 'Install Field Service',
};

const setHeight = (bannerHeight) => useBrowser.setState({ bannerHeight });

const Bar = ({ icon, colour = colours.cream, words, action, onPress, children }) => {
  useEffect(() => () => setHeight(0), []);
  const onLayout = ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
  return (
    <SafeAreaView role="status" edges={['left', 'right']} style={styles.bar} onLayout={onLayout}>
      <Icon name={icon} size={16} colour={colour} />
      <Text kind="caption" colour={colour} style={styles.words}>
        {words}
      </Text>
      <Touch label={action} onPress={onPress} style={styles.action}>
        <Text kind="label">{action}</Text>
      </Touch>
      {children}
    </SafeAreaView>
  );
};

const Hint = ({ title, ...bar }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <Bar {...bar} onPress={() => setOpen(true)}>
      <Button title="Hide this hint" icon="close" iconOnly look="link" onPress={browser.hideHint} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <BrowserFacts />
        </Dialog>
      )}
    </Bar>
  );
};

const Update = () => {
  const [wasAsked, setAsked] = useState(false);
  const isUnsaved = useAnyUnsaved();
  const mustWait = wasAsked && isUnsaved;
  return (
    <Bar
      icon="refresh"
      colour={mustWait ? colours.warning : colours.cream}
      words={mustWait ? 'Save or discard what you have entered, then reload.' : 'A new version of the app is ready.'}
      action="Reload"
      onPress={() => (isUnsaved ? setAsked(true) : browser.reload())}
    />
  );
};

/** One line above the browser app: a new version, the lack of HTTPS, or on a phone the advice to install. */
const BrowserBanner = ({ isMember }) => {
  const { hasUpdate, isHintHidden } = useBrowser();
  if (hasUpdate) return <Update />;
  if (!browser || isHintHidden) return null;
  if (!browser.isSecure) return <Hint {...PLAIN_HTTP} />;
  return isMember && browser.phone && !browser.isInstalled ? <Hint {...NOT_INSTALLED} /> : null;
};

const styles = StyleSheet.create({
  bar: { ...surfaces.row, gap: 0, paddingLeft: space.gutter, backgroundColor: colours.card },
  words: { flex: 1, paddingLeft: space.gap, paddingVertical: space.tight },
  action: { justifyContent: 'center', paddingHorizontal: space.gutter },
});

export default BrowserBanner;
