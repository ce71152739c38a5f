// A browser's sheet is a plain page.
export { TextInput as default } from 'react-native';
