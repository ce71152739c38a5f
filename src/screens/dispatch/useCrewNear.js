import { DEFAULT_WORKDAY, formatCount, inZone } from '@field-service/rules';
import { useChoices, useLocal, useNow, useZone } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { useTeammates } from '../../hooks/useTeammates';
import { formatDistance } from '../../utils/format';
import { formatNearInline } from '../../utils/planning/days';
import { rankByDistance } from '../../utils/planning/nearest';
import { useWorkload } from '../tasks/useTasks';

const AWAY_WORDS = { absent: 'Absent today', day_off: 'Not working today', ended: 'Access ended' };

const loadWords = ({ open, overdue }) => `${formatCount(open)} open · ${formatCount(overdue)} overdue`;

const offShiftWords = ({ workday }, clock) => {
  const { from, to } = workday ?? DEFAULT_WORKDAY;
  return clock < from || clock >= to ? `Outside their hours, ${from}–${to}` : undefined;
};

const sourceWords = ({ source, position, task }, now, zone) => {
  if (source === 'position') return `their shared position, ${position.seen}`;
  return source === 'task'
    ? `their current task, started ${formatNearInline(task.startedAt, now, zone)}`
    : 'their base';
};

/**
 * Who could be given work at a site, as options `{value, title, detail, remarks, warning, member}`: "Unassigned", then the
 * nearest first. Without a site they come by name. Those who are away come last.
 */
export const useCrewNear = (site) => {
  const [now, zone, day] = [useNow(), useZone(), useToday()];
  const [members, positions] = [useChoices('members'), useTeammates(Boolean(site))];
  const [nobody, ...loads] = useWorkload();
  const { records } = useLocal(['crew'], ['tasks', 'absences'], (all) => ({ records: all }));
  const clock = inZone(now, zone).toFormat('HH:mm');
  const people = rankByDistance(site, members, { positions, records, day, zone }).map((ranked) => {
    const { member, away, task, source, metres } = ranked;
    const load = loads.find(({ userId }) => userId === member.userId);
    const remarks = [
      source && `${formatDistance(metres)} from ${sourceWords(ranked, now, zone)}`,
      task && `Working on ${task.title}`,
    ];
    return {
      value: member.userId,
      title: load.name,
      detail: loadWords(load),
      remarks: remarks.filter(Boolean).join('\n'),
      warning: AWAY_WORDS[away] ?? offShiftWords(member, clock),
      member,
    };
  });
  return [{ value: null, title: nobody.name, detail: loadWords(nobody) }, ...people];
};
