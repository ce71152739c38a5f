import { PLANNED_FROM } from '@field-service/rules';
import { isRealMove } from './board';

// Kept as bare values, because Android cannot read back a stored text of over 2 MB.
const SEEN_FIELDS = ['id', 'plannedOrder', ...PLANNED_FROM];

/** A proposal as plain data, to be kept on the device. */
export const packProposal = ({ moves, left }) => ({
  moves: [...moves.values()]
    .filter(isRealMove)
    .map(({ seen, place }) => [SEEN_FIELDS.map((field) => seen[field]), place]),
  left: [...left],
});

const unpackMove = ([values, place]) => {
  const seen = Object.fromEntries(SEEN_FIELDS.map((field, at) => [field, values[at]]));
  return [seen.id, { seen, place }];
};

export const unpackProposal = ({ moves, left }) => ({ moves: new Map(moves.map(unpackMove)), left: new Map(left) });

/** The proposal without its moves to a day that has passed or to someone who was removed. Null if that leaves none. */
export const withoutLapsed = (proposal, today, members) => {
  const goneIds = new Set(members.filter(({ removedAt }) => removedAt).map(({ userId }) => userId));
  const hasLapsed = ([, { place }]) => goneIds.has(place.assigneeId) || (place.plannedOn ?? today) < today;
  const lapsed = [...proposal.moves].filter(hasLapsed);
  if (!lapsed.length) return proposal;
  const moves = new Map([...proposal.moves].filter((move) => !hasLapsed(move)));
  return moves.size ? { moves, left: new Map([...proposal.left, ...lapsed.map(([id]) => [id, 'lapsed'])]) } : null;
};
