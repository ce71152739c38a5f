import { can } from '@field-service/rules';
import FreshPerRole from '../screens/shared/FreshPerRole';
import Unavailable, { NOT_ALLOWED } from '../screens/shared/Unavailable';
import { useSession } from '../stores/session.store';

export const mayOpen = (member, { needs }) => !needs || can(member, needs);

/**
 * Stands before every screen, however it was reached, and shows it only while this person has the permission that it
 * `needs`. A screen that is turned to another record, or whose reader's role changes, starts afresh.
 */
const Guard = ({ screen, route, navigation, children }) => {
  if (!useSession(({ member }) => mayOpen(member, screen))) {
    return <Unavailable title={screen.menu?.title ?? 'Not allowed'} reason={NOT_ALLOWED} onBack={navigation.goBack} />;
  }
  // The tabs start afresh one by one, so that the same one stays in view.
  return route.name === 'Tabs' ? children : <FreshPerRole key={route.params?.id}>{children}</FreshPerRole>;
};

export default Guard;
