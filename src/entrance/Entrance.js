import { Suspense, useEffect } from 'react';
import BrowserBanner from '../screens/install/BrowserBanner';
import { followLinks } from '../services/links/follow-links';
import { useArrival } from '../stores/arrival.store';
import { useSession } from '../stores/session.store';
import LazyMembersApp from './LazyMembersApp';
import SignedOutNavigator, { SIGNED_OUT_PATHS } from './SignedOutNavigator';
import Splash from './Splash';

const stageOf = ({ user, member }, invite) => {
  if (member) return 'member';
  if (invite) return 'invited';
  return user ? 'noWorkspace' : 'signedOut';
};

/**
 * Shows a member the app, and anyone else the way in. A browser loads whatever this file imports before it can draw the
 * sign-in form, so the members' screens are reached only through `LazyMembersApp`.
 */
const Entrance = () => {
  const { isRead, invite } = useArrival();
  const restored = useSession((session) => session.restored);
  const stage = useSession((session) => stageOf(session, invite));
  useEffect(() => (restored ? followLinks(SIGNED_OUT_PATHS) : undefined), [restored]);
  if (!restored || !isRead) return <Splash />;
  return (
    <>
      <BrowserBanner isMember={stage === 'member'} />
      <Suspense fallback={<Splash />}>
        {stage === 'member' ? <LazyMembersApp /> : <SignedOutNavigator key={stage} stage={stage} />}
      </Suspense>
    </>
  );
};

export default Entrance;
