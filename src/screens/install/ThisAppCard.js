import Card from '../../components/Card';
import { browser } from '../../services/platform/browser';
import BrowserFacts from './BrowserFacts';
import ExpoGoNotice from './ExpoGoNotice';

/** For Settings: what this way of running the app lacks. The native app shows nothing. */
const ThisAppCard = () =>
  browser ? (
    <Card title="This app">
      <BrowserFacts />
    </Card>
  ) : (
    <ExpoGoNotice />
  );

export default ThisAppCard;
