/** The line of a timeline for a conflict in the history of a record of this kind. */
export const conflictLine = (kind, { field, kept, lost, keptBy, lostBy }, words) => {
  const side = (verdict, by, value) =>
    `${verdict}${by ? `, from ${words.person(by)}` : ''}: ${words.value(kind, field, value) || 'nothing'}`;
  return {
    icon: 'git-compare',
    deed: `changed the ${words.field(field)} without having seen another edit`,
    text: [side('Kept', keptBy, kept), side('Replaced', lostBy, lost)].join('\n'),
  };
};
