// A task counts for its assignee, else for who completed it.

/** Whom a task counts for, as an expression of an aggregation. */
export const CREDITED = { $ifNull: ['$assigneeId', '$completedBy'] };

// An index alone can answer "is not text", whereas a test for null reads each record.
export const NO_TEXT = { $not: { $gte: '' } };

/** The conditions, any of which makes a task count for this user or, given null, for nobody. */
export const creditsTo = (userId) => {
  const unassigned = { assigneeId: NO_TEXT, completedBy: userId };
  return userId ? [{ assigneeId: userId }, unassigned] : [unassigned];
};

/** Returns a function that gives the condition for one user's records, of a kind whose user is in this field. */
export const by = (userField) => (userId) => ({ [userField]: userId });

/** What a report calls whoever has the tasks that count for nobody. */
export const UNASSIGNED = 'Unassigned';
