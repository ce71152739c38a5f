import { DECLARATIONS, DEFAULT_SPEED_KMH, isLimited } from '@field-service/rules';

/** The fields of a stored record that leave the server for this member. */
export const recordView = (member, kind, record) => {
  const declaration = DECLARATIONS[kind];
  const view = declaration.viewOf(record, member);
  if (!declaration.underLimit.view || !isLimited(member)) return view;
  return { ...view, ...declaration.underLimit.view(view, member, member.scope.has) };
};

export const userView = ({ id, name, email, phone }) => ({ id, name, email, phone: phone ?? null });

export const workspaceView = ({
  id,
  name,
  timeZone,
  speedKmh = DEFAULT_SPEED_KMH,
  distanceUnit = 'km',
  ownerId,
  createdAt,
}) => ({ id, name, timeZone, speedKmh, distanceUnit, ownerId, createdAt });
