import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { usePosition } from '../../stores/position.store';
import { useSession } from '../../stores/session.store';
import { fetchAccount, updateAccount } from '../api/account';
import { storage } from '../platform/storage';
import { findMe } from './position';

const CHOICES_KEY = 'sharing-choices';
const FORMAT_1_STOPS_KEY = 'alerts:unsent-stops';
const STOP_WAIT_MS = 4000;

// So that a stop that is still on its way cannot undo a later start.
const serialQueue = pLimit(1);

const myId = () => useSession.getState().member?.id;

/** Sharing takes the member's choice on this very device, so that another one that signs in stays silent. */
export const isChosenHere = (account, { sharingChoices } = usePosition.getState()) =>
  sharingChoices?.[account?.member?.id] === 'on';

/** A page of the feed may be older than a start, so it cannot overrule one. Only `followStopElsewhere` does that. */
export const isSharing = (account, device = usePosition.getState()) =>
  isChosenHere(account, device) && (device.hasStarted || Boolean(account.member.sharingLocation));

export const isStopUnsent = ({ sharingChoices } = usePosition.getState()) => sharingChoices?.[myId()] === 'stopping';

/** Nothing is shared until this has resolved. */
export const readSharingChoices = async () => {
  const [choices, stops] = await storage.read([CHOICES_KEY, FORMAT_1_STOPS_KEY]);
  const stored = choices
    ? JSON.parse(choices)
    : Object.fromEntries(JSON.parse(stops ?? '[]').map((id) => [id, 'stopping']));
  usePosition.setState(({ sharingChoices }) => ({ sharingChoices: sharingChoices ?? stored }));
};

const choose = async (memberId, choice) => {
  await readSharingChoices();
  const sharingChoices = { ...usePosition.getState().sharingChoices, [memberId]: choice };
  usePosition.setState({ sharingChoices });
  await storage.write([[CHOICES_KEY, JSON.stringify(sharingChoices)]]);
};

const tellServer = async (sharingLocation) => {
  const { member } = await updateAccount({ sharingLocation });
  if (!member || member.id !== myId()) return;
  usePosition.setState({ hasStarted: sharingLocation });
  await choose(member.id, sharingLocation ? 'on' : undefined);
};

let sending = null;

/** Tells the server of a stop that it has not heard of, if it can be reached. */
export const sendUnsentStop = () =>
  isStopUnsent() &&
  (sending ??= serialQueue(() => isStopUnsent() && tellServer(false))
    .catch(() => {})
    .finally(() => (sending = null)));

/** Asks the server about a stop that the feed reports. After one, this device stays off even when another starts again. */
export const followStopElsewhere = () =>
  serialQueue(async () => {
    const { member } = useSession.getState();
    if (!isChosenHere({ member }) || member.sharingLocation) return;
    const account = await fetchAccount().catch(() => null);
    if (!account?.member?.sharingLocation) await choose(member.id, undefined);
  }).catch(() => {});

/** Rejects with a sentence for the user. */
export const startSharing = async () => {
  if (!(await findMe())) throw new Error('Your position could not be found. Allow location access, then try again.');
  await serialQueue(() => tellServer(true));
};

/** Takes effect at once, with or without a connection. Resolves to whether the server has erased the last position. */
export const stopSharing = async () => {
  await choose(myId(), 'stopping').finally(() =>
    pTimeout(Promise.resolve(sendUnsentStop()), { milliseconds: STOP_WAIT_MS, message: false }),
  );
  return !isStopUnsent();
};
