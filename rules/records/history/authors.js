/** A key's name as history gives it, which nobody can take for a person's. */
export const keyNameOf = ({ name }) => `${name} (API key)`;

/** The name of the member or the API key that acts under this id, if any does. */
export const actorNameOf = (records, actorId) => {
  const [member] = records.where('members', 'userId', actorId);
  if (member) return member.name;
  const key = records.get('apiKeys', actorId);
  return key && keyNameOf(key);
};

/** The name of whoever made a change, from the id that records keep of them. `task` is what they changed, if a task. */
export const authorNameOf = (records, actorId, task) => {
  const name = actorNameOf(records, actorId);
  if (name) return name;
  const programme = records.get('programmes', actorId);
  if (programme) return `The programme ${programme.title}`;
  // A viewer's device holds no programmes.
  return actorId && actorId === task?.programmeId ? 'Its programme' : 'A former member';
};
