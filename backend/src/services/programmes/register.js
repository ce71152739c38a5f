import { completionWarning, counted, dayOf, FAR_M, nowInstant } from '@field-service/rules';
import { findVisible } from '../reads/lists.js';
import { namesFor } from '../reads/names.js';
import { roundsIn } from './register-rounds.js';
import { catchUp } from './scheduler.js';

const OUTCOMES = {
  done: 'Done',
  afterwards: 'Done after the period',
  missed: 'Not done',
  coming: 'Not done yet',
  notDue: 'Not due in the period',
};

/** Why a round belongs on the first sheet, or null. */
const findingOf = ({ outcome, task }, distanceUnit) => {
  if (outcome === 'notDue') return null;
  const warning = task && completionWarning(task, distanceUnit);
  return [outcome !== 'done' && OUTCOMES[outcome], warning].filter(Boolean).join('; ') || null;
};

const onTimeOf = ({ outcome, dueOn, doneOn }) => {
  if (doneOn) return doneOn <= dueOn ? 'Yes' : 'No';
  return outcome === 'missed' ? 'No' : null;
};

const columnsFor = async (member) => {
  const { regions, nameOf } = await namesFor(member);
  return [
    { header: 'Code', width: 16, cellOf: ({ site }) => site.code || null },
    { header: 'Site', width: 34, cellOf: ({ site }) => site.name },
    { header: 'Region', cellOf: ({ site }) => regions.get(site.regionId)?.name },
    { header: 'Outcome', width: 22, cellOf: ({ outcome }) => OUTCOMES[outcome] },
    { header: 'Due', width: 12, isDate: true, cellOf: ({ dueOn }) => dueOn },
    { header: 'Done', width: 12, isDate: true, cellOf: ({ doneOn }) => doneOn },
    { header: 'Done by', cellOf: ({ task }) => task && nameOf(task.completedBy) },
    { header: 'On time', width: 9, cellOf: onTimeOf },
    {
      header: 'Distance from site (m)',
      width: 22,
      cellOf: ({ task }) => task?.completedDistanceM && Math.round(task.completedDistanceM),
    },
    { header: 'Failed checks', width: 14, cellOf: ({ failures }) => failures?.length },
    { header: 'Open defects', width: 14, cellOf: ({ openDefects }) => openDefects },
    { header: 'Last done', width: 12, isDate: true, cellOf: ({ standing }) => standing.lastDoneOn },
    {
      header: 'Checks that failed',
      width: 50,
      cellOf: ({ failures }) => failures?.map(({ label }) => label).join('; ') || null,
    },
  ];
};

const aboutSheet = ({ programme: { title, every }, from, to, today, zone }) => ({
  title: 'About',
  columns: [{ header: 'Item' }, { header: 'Value', width: 110 }],
  pages: [
    [
      ['Programme', title],
      ['Interval', counted(every.count, every.unit)],
      ['Period', `${from} to ${to}`],
      ['Time zone', zone],
      ['Exported on', today],
      [
        'Exceptions',
        `Rounds not done in the period, and those completed over ${FAR_M} m from the site or with no position ("Unverified").`,
      ],
      ['Register', 'Every covered site, with a row for each round that was due, overdue or done in the period.'],
      ['Due', 'The day that the programme set, even if its task was given another date.'],
      ['As of the export', 'Which sites are covered, their open defects, and when each was last done.'],
    ],
  ],
});

/** The sheets of a programme's register for the days `from` and `to`, for `writeWorkbook`. */
export const registerFor = async (member, programmeId, { from, to }) => {
  const programme = await findVisible(member, 'programmes', programmeId);
  const { timeZone: zone, distanceUnit } = await catchUp(member.workspaceId);
  const request = { member, programme, from, to, zone, today: dayOf(nowInstant(), zone) };
  const [usual, readRounds] = await Promise.all([columnsFor(member), roundsIn(request)]);
  const sheetOf = (title, columns, isListed) => {
    const rowOf = (round) => columns.map(({ cellOf }) => cellOf(round) ?? null);
    async function* pages() {
      for await (const rounds of readRounds()) yield rounds.filter(isListed).map(rowOf);
    }
    return { title, columns, pages: pages() };
  };
  const finding = { header: 'Finding', width: 28, cellOf: (round) => findingOf(round, distanceUnit) };
  const withFinding = usual.map((column) => (column.header === 'Outcome' ? finding : column));
  return [
    sheetOf('Exceptions', withFinding, finding.cellOf),
    sheetOf('Register', usual, () => true),
    aboutSheet(request),
  ];
};
