import { visibilityKeyOf } from '@field-service/rules';
import { Fragment } from 'react';
import { useSession } from '../../stores/session.store';

/** Starts a screen afresh when what the member may see changes, so that it holds nothing from before. */
const FreshPerRole = ({ children }) => (
  <Fragment key={useSession(({ member }) => member && visibilityKeyOf(member))}>{children}</Fragment>
);

export default FreshPerRole;
