import { checklistOf, isOpen } from '@field-service/rules';
import { useMemo } from 'react';
import { useAnswers, useEarlierReadings } from '../../hooks/useEvidence';
import { useCan } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { checkRowsOf } from '../../utils/evidence/check-rows';

/** A task's checks as `rows` of `{check, answer}`. There are none while a finished task's answers are `missing`. */
export const useChecklist = (task) => {
  const checklist = useRecords(({ records }) => checklistOf(records, task));
  const { answers, missing } = useAnswers(task);
  const isMissing = Boolean(missing);
  const rows = useMemo(
    () => (checklist && !isMissing ? checkRowsOf(checklist.checks, answers) : []),
    [checklist, answers, isMissing],
  );
  const seesEarlier = useCan('report.export');
  const earlierReadings = useEarlierReadings(task, seesEarlier && rows.some(({ check }) => check.kind === 'number'));
  const mayAnswer = useCan('task.work', task) && isOpen(task);
  return { id: checklist?.id, hasChecks: checklist?.checks.length > 0, rows, missing, earlierReadings, mayAnswer };
};
