import {
  packMoves,
  packProposal,
  stillUndoable,
  unpackMoves,
  unpackProposal,
  withoutLapsed,
} from '../utils/planning/kept-proposal';
import { createPersonalStore } from './personal';

/**
 * What the board holds while its user looks at other screens: the `proposal` being adjusted, as `{moves, left}`, the
 * moves that would undo the plan last `accepted`, and the tasks that were `skipped`, each as `[id, name]`. All are
 * also kept on the device.
 */
export const usePlanning = createPersonalStore(
  { proposal: null, accepted: null, skipped: [] },
  {
    name: 'planning',
    isSharedByTabs: true,
    partialize: ({ proposal, accepted, skipped }) => ({
      proposal: proposal && packProposal(proposal),
      accepted: accepted && packMoves(accepted),
      skipped,
    }),
    merge: (saved, state) => ({
      ...state,
      proposal: saved?.proposal ? unpackProposal(saved.proposal) : null,
      accepted: saved?.accepted ? unpackMoves(saved.accepted) : null,
      skipped: saved?.skipped ?? [],
    }),
  },
);

export const dropLapsedMoves = (today, members) => {
  const { proposal, accepted } = usePlanning.getState();
  const standing = {
    proposal: proposal && withoutLapsed(proposal, today, members),
    accepted: accepted && stillUndoable(accepted, today, members),
  };
  if (standing.proposal !== proposal || standing.accepted !== accepted) usePlanning.setState(standing);
};
