import { useBasket } from '../stores/basket.store';
import { useSession } from '../stores/session.store';
import { storage } from './storage';
import { warn } from './toast';

const keyOf = ({ serverUrl, member }) => (member ? `basket:${serverUrl}:${member.workspaceId}:${member.userId}` : null);

// Closing a workspace puts the initial state itself back. That is not the user emptying the basket.
const isUntouched = (basket) => basket === useBasket.getInitialState();

const restore = async (key) => {
  const [text] = await storage.read([key]);
  if (text && key === keyOf(useSession.getState()) && isUntouched(useBasket.getState())) {
    useBasket.setState(JSON.parse(text));
  }
};

/** Stores each user's basket as it changes, and brings it back whenever they enter their workspace. Returns its stop. */
export const keepBasket = () => {
  const stopRestoring = useSession.subscribe((session, previous) => {
    const key = keyOf(session);
    if (key && key !== keyOf(previous)) restore(key).catch(() => warn('Your last route could not be read.'));
  });
  const stopStoring = useBasket.subscribe((basket) => {
    const key = keyOf(useSession.getState());
    if (!key || isUntouched(basket)) return;
    storage.write([[key, JSON.stringify(basket)]]).catch(() => warn('The route could not be kept on this device.'));
  });
  return () => {
    stopRestoring();
    stopStoring();
  };
};
