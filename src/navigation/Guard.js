import { can } from '@field-service/rules';
import { Fragment } from 'react';
import Unavailable, { NOT_ALLOWED } from '../screens/shared/Unavailable';
import { useSession } from '../stores/session.store';

export const mayOpen = (member, { needs }) => !needs || can(member, needs);

/**
 * Stands before every screen, however it was reached, and shows it only while this person has the permission that it
 * `needs`. A screen that is turned to another record starts afresh.
 */
const Guard = ({ screen, route, navigation, children }) =>
  useSession(({ member }) => mayOpen(member, screen)) ? (
    <Fragment key={route.params?.id}>{children}</Fragment>
  ) : (
    <Unavailable title={screen.menu?.title ?? 'No access'} reason={NOT_ALLOWED} onBack={navigation.goBack} />
  );

export default Guard;
