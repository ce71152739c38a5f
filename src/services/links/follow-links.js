import { closeInvite, useArrival } from '../../stores/arrival.store';
import { useSession } from '../../stores/session.store';
import { inviteIn } from '../../utils/invites';
import { keepLink, linkTo, onLink, openingLink } from '../platform/links';
import { tell } from '../platform/toast';

export const tellAlreadyJoined = () =>
  tell(`You are already in ${useSession.getState().workspace.name}. An account belongs to one workspace.`);

const openInvite = (invite) => (useSession.getState().member ? tellAlreadyJoined() : useArrival.setState({ invite }));

/**
 * Opens invites, and keeps any other link until there is a member to show it to. Links to `signedOutPaths` are not
 * kept. Call it once the session is restored. Returns a function that stops it.
 */
export const followLinks = (signedOutPaths) => {
  let lastKept = null;
  const follow = (link, isShown) => {
    const invite = inviteIn(link);
    if (invite) openInvite(invite);
    else if (!isShown && !signedOutPaths.map(linkTo).includes(link)) keepLink((lastKept = link));
  };
  const followSession = ({ member, departure }, before) => {
    if (member && !before.member) closeInvite();
    if (member || !before.member) return;
    // The saved session that the link was opened with turned out to have ended.
    if (lastKept && departure?.reason === 'session_ended') keepLink(lastKept);
    lastKept = null;
  };
  openingLink()
    .then((link) => link && follow(link, false))
    .finally(() => useArrival.setState({ isRead: true }));
  const stops = [
    // The members' navigator follows a link by itself while it is open.
    onLink((link) => follow(link, Boolean(useSession.getState().member))),
    useSession.subscribe(followSession),
    () => useArrival.setState(useArrival.getInitialState()),
  ];
  return () => stops.forEach((stop) => stop());
};
