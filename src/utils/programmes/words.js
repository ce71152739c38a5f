import { counted, formatCount } from '@field-service/rules';
import { formatDate } from '../format';
import { COMPLIANCE_STATES } from './compliance';
import { shortfallIn } from './look-ahead';

export const describeInterval = ({ count, unit }) => `Every ${count === 1 ? unit : counted(count, unit)}`;

export const describeStanding = ({ lastDoneOn, nextDueOn }) =>
  [lastDoneOn && `Last done ${formatDate(lastDoneOn)}`, `Due ${formatDate(nextDueOn)}`].filter(Boolean).join(' · ');

/** The sites that need attention. */
export const describeCounts = (counts) =>
  COMPLIANCE_STATES.filter(({ id }) => id !== 'in_date' && counts[id])
    .map(({ id, word }) => `${formatCount(counts[id])} ${word}`)
    .join(' · ') || 'Nothing is due soon';

/** What an edit will change, a sentence for each count of its preview. */
export const describeMoves = ({ joining, leaving, earlier, later, movedTasks, withdrawnTasks, started }) =>
  [
    joining && `${counted(joining, 'site')} will join.`,
    leaving && `${counted(leaving, 'site')} will leave.`,
    earlier && `${counted(earlier, 'site')} will fall due earlier.`,
    later && `${counted(later, 'site')} will fall due later.`,
    movedTasks && `${counted(movedTasks, 'open task')} will get a new due date.`,
    withdrawnTasks && `${counted(withdrawnTasks, 'untouched task')} will be withdrawn until nearer the time.`,
    started && `${counted(started, 'started task')} will not move.`,
  ].filter(Boolean);

const hoursOf = (hours) => counted(Math.ceil(hours), 'hour');

/** One sentence on whether the look-ahead's work fits, with the name of its `colour`. */
export const describeFit = (weeks) => {
  const shortfall = shortfallIn(weeks);
  if (shortfall) {
    const { week, hours } = shortfall;
    return {
      colour: 'danger',
      text: `The work does not fit: by ${formatDate(week.to)} the crew is ${hoursOf(hours)} short.`,
    };
  }
  const peak = weeks.find(({ amount, limit }) => amount > limit);
  if (!peak) return { colour: 'completed', text: "The work fits the crew's hours in every week." };
  const excess = hoursOf(peak.amount - peak.limit);
  return {
    colour: 'warning',
    text: `The week from ${formatDate(peak.from)} is ${excess} over, so start its work early.`,
  };
};
