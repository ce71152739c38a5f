import { packProposal, unpackProposal, withoutLapsed } from '../utils/planning/kept-proposal';
import { createPersonalStore } from './personal';

/**
 * What the board holds while its user looks at other screens: the `proposal` being adjusted, as `{moves, left}`, the
 * moves that would undo the plan last `accepted`, and the names of the tasks that were `skipped`. The proposal is also
 * kept on the device.
 */
export const usePlanning = createPersonalStore(
  { proposal: null, accepted: null, skipped: [] },
  {
    name: 'proposal',
    isSharedByTabs: true,
    partialize: ({ proposal }) => proposal && packProposal(proposal),
    merge: (saved, state) => ({ ...state, proposal: saved ? unpackProposal(saved) : null }),
  },
);

export const dropLapsedMoves = (today, members) => {
  const { proposal } = usePlanning.getState();
  const standing = proposal && withoutLapsed(proposal, today, members);
  if (standing !== proposal) usePlanning.setState({ proposal: standing });
};
