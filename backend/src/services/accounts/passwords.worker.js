import bcrypt from 'bcryptjs';

export const hash = ({ password, cost }) => bcrypt.hashSync(password, cost);

// bcrypt reads only 72 bytes, so anything longer would match on its beginning alone.
export const compare = ({ password, stored }) => bcrypt.compareSync(password, stored) && !bcrypt.truncates(password);
