import { counted } from '@field-service/rules';
import Notice from '../../components/Notice';
import { useSession } from '../../stores/session.store';
import { colours } from '../../theme';

const WORDS = {
  session_ended: {
    why: () =>
      'You were signed out. That happens when your password is changed, when you sign out in another tab, or after 60 days away.',
    until: 'you sign in here again',
  },
  access_ended: {
    why: (workspaceName) =>
      `Your last day in ${workspaceName} has passed. If its admin gives you a later one, it opens here again.`,
    until: 'then',
  },
  removed: {
    why: (workspaceName) => `You are no longer a member of ${workspaceName}. Its admin can invite you again.`,
    until: 'you join that workspace again',
  },
};

/** Says why a session or a membership ended, and what became of unsent work. */
const DepartureNotice = () => {
  const departure = useSession((session) => session.departure);
  if (!departure) return null;
  const { reason, workspaceName, unsent, photos, drafts } = departure;
  const { why, until } = WORDS[reason];
  const kept = [
    unsent && counted(unsent, 'unsent change'),
    photos && counted(photos, 'photo'),
    drafts && counted(drafts, 'draft'),
  ].filter(Boolean);
  const keeping = kept.length ? ` This device keeps your ${kept.join(' and ')} until ${until}.` : '';
  return <Notice colour={colours.warning}>{why(workspaceName) + keeping}</Notice>;
};

export default DepartureNotice;
