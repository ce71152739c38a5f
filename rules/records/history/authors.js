/** The name of whoever made a change, from the id that history, notes and tasks keep of them. */
export const authorNameOf = (records, actorId) =>
  records.where('members', 'userId', actorId)[0]?.name ?? 'A former member';
