import ImportScreen from '../../screens/locations/ImportScreen';

export default { tabs: {}, screens: { Import: ImportScreen } };
