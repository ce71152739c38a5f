// The sheet's own input calls focus helpers that react-native-web lacks.
export { TextInput as default } from 'react-native';
