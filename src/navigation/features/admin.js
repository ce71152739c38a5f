import SettingsScreen from '../../screens/settings/SettingsScreen';

export default { tabs: { Settings: { component: SettingsScreen, icon: 'settings' } }, screens: {} };
