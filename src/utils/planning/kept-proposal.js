import { PLANNED_FROM } from '@field-service/rules';
import { offThePlan } from './board';

// Kept as bare values, because Android cannot read back a stored text of over 2 MB.
const SEEN_FIELDS = ['id', 'plannedOrder', ...PLANNED_FROM];

/** Moves as plain data, to be kept on the device. */
export const packMoves = (moves) =>
  [...moves.values()].map(({ seen, place }) => [SEEN_FIELDS.map((field) => seen[field]), place]);

export const packProposal = ({ moves, left }) => ({ moves: packMoves(moves), left: [...left] });

const unpackMove = ([values, place]) => {
  const seen = Object.fromEntries(SEEN_FIELDS.map((field, at) => [field, values[at]]));
  return [seen.id, { seen, place }];
};

export const unpackMoves = (packed) => new Map(packed.map(unpackMove));

export const unpackProposal = ({ moves, left }) => ({ moves: unpackMoves(moves), left: new Map(left) });

const removedIdsOf = (members) => new Set(members.filter(({ removedAt }) => removedAt).map(({ userId }) => userId));

/** The proposal without its moves to a day that has passed or to someone who was removed. Null if that leaves none. */
export const withoutLapsed = (proposal, today, members) => {
  const goneIds = removedIdsOf(members);
  const hasLapsed = ([, { place }]) => goneIds.has(place.assigneeId) || (place.plannedOn ?? today) < today;
  const lapsed = [...proposal.moves].filter(hasLapsed);
  if (!lapsed.length) return proposal;
  const moves = new Map([...proposal.moves].filter((move) => !hasLapsed(move)));
  return moves.size ? { moves, left: new Map([...proposal.left, ...lapsed.map(([id]) => [id, 'lapsed'])]) } : null;
};

/**
 * Of the moves that undo a plan, those whose day has not passed. Work that came from someone who has since been removed
 * goes back to nobody. Null if there are none.
 */
export const stillUndoable = (moves, today, members) => {
  const goneIds = removedIdsOf(members);
  const isPast = ({ seen }) => (seen.plannedOn ?? today) < today;
  const isOrphan = ({ place }) => goneIds.has(place.assigneeId);
  if (![...moves.values()].some((move) => isPast(move) || isOrphan(move))) return moves;
  const standing = [...moves]
    .filter(([, move]) => !isPast(move))
    .map(([id, move]) => [id, isOrphan(move) ? { ...move, place: offThePlan(null) } : move]);
  return standing.length ? new Map(standing) : null;
};
