import TeamScreen from '../../screens/admin/TeamScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export default {
  tabs: { Settings: { component: SettingsScreen, icon: 'settings' } },
  screens: { Team: TeamScreen },
};
