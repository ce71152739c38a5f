import Toast from 'react-native-toast-message';

export const tell = (text) => Toast.show({ type: 'info', text1: text });

export const warn = (text) => Toast.show({ type: 'error', text1: text, visibilityTime: 7000 });
