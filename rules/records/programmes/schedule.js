import { memoised } from '../../memoised.js';
import { addDays, daysBetween, inZone } from '../../time.js';

// When a site's rounds fall due. Days here are calendar days, "YYYY-MM-DD", so no clock change can move them.

const MEAN_DAYS = { day: 1, week: 7, month: 365.25 / 12, year: 365.25 };

const stepperOf = ({ count, unit }) =>
  memoised((times) =>
    memoised((day) =>
      inZone(day, 'UTC')
        .plus({ [unit]: count * times })
        .toISODate(),
    ),
  );

// Thousands of sites share a few hundred days, and calendar sums are slow on a phone.
const steppers = new WeakMap();

/** The day so many intervals later. Where that month is too short, it is the month's last day. */
export const addIntervals = (day, every, times = 1) => {
  if (!steppers.has(every)) steppers.set(every, stepperOf(every));
  return steppers.get(every)(times)(day);
};

/** The first of the anchor's calendar dates that is later than `day`. Each is counted from the anchor, so none drifts. */
const calendarDateAfter = (anchorOn, every, day) => {
  let times = Math.max(0, Math.floor(daysBetween(anchorOn, day) / (every.count * MEAN_DAYS[every.unit])) - 1);
  while (addIntervals(anchorOn, every, times) <= day) times += 1;
  return addIntervals(anchorOn, every, times);
};

/** The day that the calendar counts from. After a change of interval, that may have to be the last due day itself. */
export const anchorFor = (every, anchorOn, lastDueOn) =>
  anchorOn && calendarDateAfter(anchorOn, every, addDays(lastDueOn, -1)) === lastDueOn ? anchorOn : lastDueOn;

/** When the next round is due, for one of `programmeSites`. */
export const nextDueOf = ({ every, from, startOn }, { lastDoneOn, lastDueOn, anchorOn, joinedOn, share = 0 }) => {
  if (!lastDoneOn) {
    const firstOn = joinedOn > startOn ? joinedOn : startOn;
    return addDays(firstOn, Math.floor(share * daysBetween(firstOn, addIntervals(firstOn, every))));
  }
  if (from !== 'calendar' || !lastDueOn) return addIntervals(lastDoneOn, every);
  return calendarDateAfter(
    anchorFor(every, anchorOn, lastDueOn),
    every,
    lastDoneOn > lastDueOn ? lastDoneOn : lastDueOn,
  );
};

export const COMPLIANCE_LABELS = { overdue: 'Overdue', never: 'Never done', due_soon: 'Due soon', in_date: 'In date' };

/** Returns a function that gives the state of one of the programme's sites today, as a key of COMPLIANCE_LABELS. */
export const complianceOn = (today, { leadDays }) => {
  const soonUntil = addDays(today, leadDays);
  return ({ lastDoneOn, nextDueOn }) => {
    if (nextDueOn < today) return 'overdue';
    if (!lastDoneOn) return 'never';
    return nextDueOn <= soonUntil ? 'due_soon' : 'in_date';
  };
};
