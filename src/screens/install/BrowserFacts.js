import Text from '../../components/Text';
import { browser } from '../../services/platform/browser';
import { useBrowser } from '../../stores/browser.store';
import { colours } from '../../theme';
import InstallSteps from './InstallSteps';

const standing = () => {
  if (!browser.isSecure) {
    return 'This server uses plain HTTP, so others on the network could read your password. Work is saved and sent as usual. With HTTPS the app could also be installed, open with no signal and use your location. Ask whoever runs the server.';
  }
  return `${browser.isInstalled ? 'The app is installed. It' : 'Once installed, the app'} stays signed in, and opens with no signal with your sites, tasks and unsent work.`;
};

/** What the browser app can do here, how to install it, and what only the native app does. */
const BrowserFacts = () => {
  const { isStored } = useBrowser();
  return (
    <>
      <Text kind="secondary">{standing()}</Text>
      {browser.isSecure && !isStored && (
        <Text kind="secondary" colour={colours.warning}>
          Not all of the app is on this device yet. Keep it open where there is a signal.
        </Text>
      )}
      {browser.isSecure && !browser.isInstalled && <InstallSteps />}
      <Text kind="secondary">Only the native phone app gives alerts and shares your position while it is closed.</Text>
    </>
  );
};

export default BrowserFacts;
