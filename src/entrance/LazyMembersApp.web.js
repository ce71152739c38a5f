import { lazy } from 'react';
import Button from '../components/Button';
import { browser } from '../services/platform/browser';
import { reportCrash } from '../services/platform/crash-reports';
import Splash from './Splash';

const NotLoaded = () => (
  <Splash title="The app did not finish loading" hint="Check your connection. Everything that you saved is kept.">
    <Button title="Reload" onPress={browser.reload} />
  </Splash>
);

export default lazy(() =>
  import('./MembersApp').catch((error) => {
    console.error(error);
    reportCrash(error);
    return { default: NotLoaded };
  }),
);
