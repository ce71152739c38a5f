import { counted, isOpen, ROLE_LABELS } from '@field-service/rules';
import { useLimitPhrases } from '../../hooks/useAccess';
import { useLocal } from '../../hooks/useLocal';
import { byName } from '../../utils/format';

export const standingOf = ({ role, limits, openTasks }) =>
  [ROLE_LABELS[role], ...limits, counted(openTasks, 'open task')].join(' · ');

const useMembers = () =>
  useLocal(['team'], ['members', 'tasks'], (records) =>
    records
      .all('members')
      .filter(({ removedAt }) => !removedAt)
      .map((member) => ({
        ...member,
        openTasks: records.where('tasks', 'assigneeId', member.userId).filter(isOpen).length,
      }))
      .sort(byName),
  );

/** The present members by name, each with their number of `openTasks` and the phrases for their `limits`. */
export const useTeam = () => {
  const phrasesOf = useLimitPhrases();
  return useMembers().map((member) => ({ ...member, limits: phrasesOf(member) }));
};
