import { Workspace } from '../../models/accounts.model.js';
import { workspaceMissing } from '../writes/commit.js';
import { sharedLookup } from './shared-lookup.js';

const lookUp = sharedLookup(
  (ids) => Workspace.collection.find({ id: { $in: ids } }).toArray(),
  ({ id }) => id,
);

export const findWorkspace = async (id) => {
  const workspace = await lookUp(id);
  if (!workspace) throw workspaceMissing();
  return workspace;
};
