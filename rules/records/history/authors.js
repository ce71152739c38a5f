/** The name of whoever made a change, from the id that records keep of them. `task` is what they changed, if a task. */
export const authorNameOf = (records, actorId, task) => {
  const [member] = records.where('members', 'userId', actorId);
  if (member) return member.name;
  const programme = records.get('programmes', actorId);
  if (programme) return `The programme ${programme.title}`;
  // A viewer's device holds no programmes.
  return actorId && actorId === task?.programmeId ? 'Its programme' : 'A former member';
};
