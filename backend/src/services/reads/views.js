import { DECLARATIONS, DEFAULT_SPEED_KMH } from '@field-service/rules';

/** The fields of a stored record that leave the server for this member. */
export const recordView = (member, kind, record) => DECLARATIONS[kind].viewOf(record, member);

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
