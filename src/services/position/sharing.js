import pLimit from 'p-limit';
import { usePosition } from '../../stores/position.store';
import { useSession } from '../../stores/session.store';
import { keep, recall } from '../alerts/memory';
import { updateAccount } from '../api/account';
import { findMe } from './position';

// So that a stop that is still on its way cannot undo a later start.
const serialQueue = pLimit(1);

export const isSharing = (account, { unsentStops } = usePosition.getState()) =>
  Boolean(account?.member?.sharingLocation && unsentStops && !unsentStops.includes(account.member.id));

/** Nothing is shared until this has resolved. */
export const readUnsentStops = async () => {
  const stored = (await recall('unsent-stops')) ?? [];
  usePosition.setState(({ unsentStops }) => ({ unsentStops: unsentStops ?? stored }));
};

const noteStop = async (memberId, isUnsent) => {
  await readUnsentStops();
  const others = usePosition.getState().unsentStops.filter((id) => id !== memberId);
  const unsentStops = isUnsent ? [...others, memberId] : others;
  usePosition.setState({ unsentStops });
  await keep('unsent-stops', unsentStops);
};

const myId = () => useSession.getState().member?.id;

const tellServer = async (sharingLocation) => {
  const { member } = await updateAccount({ sharingLocation });
  if (!member || member.id !== myId()) return;
  useSession.setState({ member });
  await noteStop(member.id, false);
};

let sending = null;

/** Tells the server of a stop that it has not heard of, if it can be reached. */
export const sendUnsentStop = () => {
  sending ??= serialQueue(() => usePosition.getState().unsentStops?.includes(myId()) && tellServer(false))
    .catch(() => {})
    .finally(() => (sending = null));
};

/** Turning sharing off takes effect at once, with or without a connection. Rejects with a sentence for the user. */
export const setSharing = async (on) => {
  if (!on) return noteStop(myId(), true).finally(sendUnsentStop);
  if (!(await findMe())) throw new Error('Your position could not be found. Allow location access, then try again.');
  await serialQueue(() => tellServer(true));
};
