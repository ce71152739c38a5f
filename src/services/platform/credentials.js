import { IN_EXPO_GO } from './expo-go';
import { storage } from './storage';

export const DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const CHOOSES_SERVER = true;
export const ASKS_TO_KEEP = false;

// Expo Go lacks the keychain, whose module throws as it loads. The token then stays in memory, and is saved nowhere.
const Keychain = IN_EXPO_GO ? null : require('react-native-keychain');

// The account is kept in app storage, so a token that outlives a reinstall in the iOS keychain is never used.
export const loadCredentials = async (server) => {
  const [account] = await storage.read(['account']);
  const secret = account && (await Keychain?.getGenericPassword({ service: server }));
  return secret ? { ...JSON.parse(account), token: secret.password } : null;
};

export const saveCredentials = async (server, { token, ...account }) => {
  if (!Keychain) return;
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  await Keychain.setGenericPassword('session', token, { service: server, accessible });
  await storage.write([['account', JSON.stringify(account)]]);
};

export const clearCredentials = async (server) => {
  await storage.remove(['account']);
  await Keychain?.resetGenericPassword({ service: server });
};
