import Button from '../../components/Button';
import Page from '../../components/Page';
import { signOut } from '../../services/session';

const SettingsScreen = () => (
  <Page title="Settings" tab>
    <Button title="Sign out" look="danger" onPress={signOut} />
  </Page>
);

export default SettingsScreen;
