/** Each check with its `answer`, then the answers to checks from another edition, which someone gave with no signal. */
export const checkRowsOf = (checks, answers) => {
  const unplaced = new Map(answers.map((answer) => [answer.checkId, answer]));
  const rows = checks.map((check) => ({ check, answer: unplaced.get(check.id) }));
  checks.forEach(({ id }) => unplaced.delete(id));
  for (const answer of unplaced.values()) {
    const { checkId: id, label, kind } = answer;
    rows.push({ check: { id, label, kind }, answer, isRetired: true });
  }
  return rows;
};
