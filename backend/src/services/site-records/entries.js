import {
  answerText,
  authorNameOf,
  completionPlace,
  formatDistance,
  inZone,
  limitsText,
  OUTCOME_LABELS,
  RecordSet,
  SEVERITY_LABELS,
  STATUS_LABELS,
} from '@field-service/rules';
import { listsBy } from '../grouping.js';
import { isolated } from '../pdf/runs.js';
import { EARLIER_READINGS_SHOWN } from './readings.js';

const oldestFirst = (records, timeOf) => records.toSorted((a, b) => Date.parse(timeOf(a)) - Date.parse(timeOf(b)));

/** Returns a function that names an author, from the records of each kind that can be one. */
const namerOf = (authors) => {
  const records = new RecordSet();
  for (const [kind, list] of Object.entries(authors)) list.forEach((author) => records.set(kind, author.id, author));
  return (actorId) => isolated(authorNameOf(records, actorId));
};

const checkKeyOf = ({ templateId, checkId }) => `${templateId} ${checkId}`;

/** Returns a function that gives a task's table: a row of check, answer and earlier readings for each check. */
const answerRowsOf = ({ answers, checklists, earlierReadings, zone }) => {
  const answersOf = listsBy(answers, ({ taskId }) => taskId);
  const checksOf = new Map(checklists.map(({ id, checks }) => [id, checks]));
  const readings = [...earlierReadings, ...answers.filter(({ kind }) => kind === 'number')];
  const readingsOf = listsBy(
    oldestFirst(readings, ({ answeredAt }) => answeredAt),
    checkKeyOf,
  );
  const earlierThan = (answer) =>
    readingsOf(checkKeyOf(answer))
      .filter(({ answeredAt }) => answeredAt < answer.answeredAt)
      .slice(-EARLIER_READINGS_SHOWN)
      .reverse()
      .map(
        (reading) => `${isolated(answerText(reading))} (${inZone(reading.answeredAt, zone).toFormat('d LLL yyyy')})`,
      );
  const rowOf = (check, answer) => {
    const label = limitsText(check) ? `${isolated(check.label)} (${isolated(limitsText(check))})` : check.label;
    if (!answer) return [label, 'Not answered', ''];
    const warning = answer.failed && answer.kind === 'number' ? ', outside its limits' : '';
    const said = [isolated(answerText(answer)) + warning, isolated(answer.remark)].filter(Boolean).join('. ');
    return [answer.label === check.label ? label : answer.label, said, earlierThan(answer).join('\n')];
  };
  return (task) => {
    const checks = checksOf.get(task.checklistId) ?? [];
    const given = new Map(answersOf(task.id).map((answer) => [answer.checkId, answer]));
    const rows = checks.map((check) => rowOf(check, given.get(check.id)));
    checks.forEach(({ id }) => given.delete(id));
    return [...rows, ...Array.from(given.values(), (answer) => rowOf(answer, answer))];
  };
};

/** The record's sections in words. Each has a `title` and `entries` of `{heading, lines, rows?, photos}`. */
export const sectionsOf = (contents) => {
  const { tasks, visits, defects, notes, photos, checklists, images, authors, zone, distanceUnit } = contents;
  const when = (instant) => inZone(instant, zone).toFormat('ccc d LLL yyyy, HH:mm');
  const who = namerOf(authors);
  const byCreation = (records) => oldestFirst(records, ({ createdAt }) => createdAt);
  const notesOf = listsBy(byCreation(notes), ({ taskId }) => taskId);
  const rowsOf = answerRowsOf(contents);
  const photosOf = (field, { id, checklistId }) => {
    const checks = checklists.find((checklist) => checklist.id === checklistId)?.checks;
    return byCreation(photos.filter((photo) => photo[field] === id)).map((photo) => ({
      image: images.get(photo.fileId),
      caption: checks?.find((check) => check.id === photo.checkId)?.label ?? when(photo.createdAt),
    }));
  };

  const taskEntry = (task) => ({
    heading: task.title,
    lines: [
      task.completedAt
        ? `Completed by ${who(task.completedBy)} on ${when(task.completedAt)}, ${completionPlace(task, distanceUnit)}`
        : `${STATUS_LABELS[task.status]}, ${task.assigneeId ? `assigned to ${who(task.assigneeId)}` : 'unassigned'}`,
      task.completedAt &&
        task.assigneeId &&
        task.assigneeId !== task.completedBy &&
        `Assigned to ${who(task.assigneeId)}`,
      task.dueAt && `Due ${when(task.dueAt)}`,
      ...notesOf(task.id).map((note) => `${who(note.authorId)}, ${when(note.createdAt)}: ${isolated(note.text)}`),
    ],
    rows: rowsOf(task),
    photos: photosOf('taskId', task),
  });
  const visitEntry = (visit) => ({
    heading: `${OUTCOME_LABELS[visit.outcome]}, ${when(visit.at)}`,
    lines: [
      `${who(visit.userId)}, ${visit.verified ? `${formatDistance(visit.distanceM, distanceUnit)} from the site` : 'unverified'}`,
      visit.note,
    ],
    photos: photosOf('visitId', visit),
  });
  const defectEntry = (defect) => ({
    heading: `${SEVERITY_LABELS[defect.severity]} defect, ${defect.status}`,
    lines: [
      defect.text,
      `Reported by ${who(defect.createdBy)} on ${when(defect.createdAt)}`,
      defect.closedAt &&
        `Closed by ${who(defect.closedBy)} on ${when(defect.closedAt)}: ${isolated(defect.closeReason ?? 'its task was completed')}`,
    ],
    photos: photosOf('defectId', defect),
  });

  const taskTimeOf = (task) => task.completedAt ?? task.dueAt ?? task.createdAt;
  return [
    { title: 'Tasks', entries: oldestFirst(tasks, taskTimeOf).map(taskEntry) },
    { title: 'Visits', entries: oldestFirst(visits, ({ at }) => at).map(visitEntry) },
    { title: 'Defects', entries: byCreation(defects).map(defectEntry) },
  ];
};
