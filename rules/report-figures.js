import { formatDistance } from './geo/distance.js';
import { FAR_M } from './records/visits/presence.js';
import { counted, formatCount } from './text.js';

const NO_FIGURE = '–';

// Hours of work do not add up to days.
const formatHours = (minutes) => {
  const whole = Math.round(minutes);
  return whole < 60 ? `${whole} min` : `${formatCount(Math.floor(whole / 60))} h ${whole % 60} min`;
};

/** "45 min", "2 h 5 min", "3 d 4 h", or a dash when there is nothing to measure. */
const formatElapsed = (minutes) => {
  if (minutes === null) return NO_FIGURE;
  const hours = Math.floor(Math.round(minutes) / 60);
  return hours >= 24 ? `${Math.floor(hours / 24)} d ${hours % 24} h` : formatHours(minutes);
};

// Only all of them is 100%.
const percentOf = (share) => Math.min(Math.round(share * 100), share < 1 ? 99 : 100);

const UNITS = {
  count: { round: Math.round, write: formatCount, writeChange: formatCount },
  hours: { round: Math.round, write: formatHours },
  duration: { round: Math.round, write: formatElapsed },
  share: { round: percentOf, write: (percent) => `${percent}%`, writeChange: (points) => counted(points, 'point') },
};

/**
 * A report's figures, as the screen and both files show them. `heading` is the name in a table, `kind` is that of the
 * records behind the figure, and `better` the way in which it should move. All are set against the period before,
 * except those with a `remark`, which count tasks that are open now.
 */
// prettier-ignore
export const REPORT_FIGURES = {
  visitCount:           { label: 'Visits', heading: 'Visits', unit: 'count', kind: 'visits' },
  taskCount:            { label: 'Tasks', heading: 'Tasks', unit: 'count', kind: 'tasks', remark: 'Completed or open' },
  tasksCompleted:       { label: 'Tasks completed', heading: 'Completed', unit: 'count', kind: 'tasks', better: 'up' },
  onTimeShare:          { label: 'Completed on time', heading: 'On time', unit: 'share', kind: 'tasks', better: 'up' },
  overdue:              { label: 'Overdue now', heading: 'Overdue', unit: 'count', kind: 'tasks', remark: 'Whatever the dates' },
  noAccessCount:        { label: 'No-access visits', heading: 'No access', unit: 'count', kind: 'visits', better: 'down' },
  timeOnSiteMin:        { label: 'Time on site', heading: 'Time on site', unit: 'hours', kind: 'tasks' },
  averageCompletionMin: { label: 'Average completion time', heading: 'Average', unit: 'duration', kind: 'tasks' },
  defectsOpened:        { label: 'Defects opened', heading: 'Defects opened', unit: 'count', kind: 'defects' },
  defectsClosed:        { label: 'Defects closed', heading: 'Defects closed', unit: 'count', kind: 'defects', better: 'up' },
};

export const FIGURE_KEYS = Object.keys(REPORT_FIGURES);

export const formatFigure = (key, value) => {
  const { round, write } = UNITS[REPORT_FIGURES[key].unit];
  return value === null ? NO_FIGURE : write(round(value));
};

/** How a figure of a report has moved since the period before: `{text, direction?}`, such as "Up 12 from 80". */
export const changeOf = (key, report) => {
  const { unit, remark } = REPORT_FIGURES[key];
  const { round, writeChange } = UNITS[unit];
  const [now, before] = [report[key], report.previous[key]];
  if (remark) return { text: remark };
  if (before === null) return { text: 'None to compare with' };
  if (now === null) return { text: `Was ${formatFigure(key, before)}` };
  const step = round(now) - round(before);
  if (!step) return { text: 'No change' };
  const size = writeChange ? ` ${writeChange(Math.abs(step))}` : '';
  const text = `${step > 0 ? 'Up' : 'Down'}${size} from ${formatFigure(key, before)}`;
  return { text, direction: step > 0 ? 'up' : 'down' };
};

/** The mark for a visit that was logged far from its site or with no position, otherwise null. */
export const visitWarning = ({ verified, distanceM }, unit) => {
  if (!verified) return 'Unverified';
  return distanceM > FAR_M ? `Logged ${formatDistance(distanceM, unit)} away` : null;
};
