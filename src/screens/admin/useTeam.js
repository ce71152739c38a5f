import { counted, isOpen, ROLE_LABELS } from '@field-service/rules';
import { useLocal } from '../../hooks/useLocal';
import { byName } from '../../utils/format';

export const standingOf = ({ role, openTasks }) => `${ROLE_LABELS[role]} · ${counted(openTasks, 'open task')}`;

/** The present members by name, each with their number of `openTasks`. */
export const useTeam = () =>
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
