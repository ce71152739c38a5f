import { counted, hasAccessEnded, isLimited, seesSite } from '@field-service/rules';
import { formatDate } from './format';

const MOST_NAMED = 3;

/** Which sites someone sees, from their regions' names, or null for no limit. */
export const scopeWords = (names, mostNamed = Infinity) => {
  if (!names) return 'all sites';
  if (!names.length) return 'task sites only';
  const others = names.length - mostNamed;
  return names.slice(0, mostNamed).join(', ') + (others > 0 ? ` and ${counted(others, 'more region')}` : '');
};

const liveRegionsOf = (records, regionIds) =>
  regionIds.map((id) => records.get('regions', id)).filter((region) => region && !region.deleted);

/** A member's or an invite's limits, as short phrases. There are none for someone who has no limits. */
export const limitPhrasesOf = (person, { records, zone, now }) => {
  const { regionIds, accessUntil } = person;
  const names = regionIds && liveRegionsOf(records, regionIds).map(({ name }) => name);
  const lastDay = hasAccessEnded(person, now) ? 'access ended' : 'last day';
  return [
    names && scopeWords(names.sort(), MOST_NAMED),
    accessUntil && `${lastDay} ${formatDate(accessUntil, zone)}`,
  ].filter(Boolean);
};

/** What to say before this user is given work at these sites, or null. */
export const assignmentWarning = (userId, siteIds, { records, zone, now }) => {
  const [member] = records.where('members', 'userId', userId);
  if (hasAccessEnded(member, now))
    return `Their last day was ${formatDate(member.accessUntil, zone)}, so they cannot do this.`;
  if (!isLimited(member)) return null;
  const shown = [...new Set(siteIds)]
    .map((id) => records.get('locations', id))
    .filter((site) => site && !seesSite(member, site.id, records));
  if (!shown.length) return null;
  return shown.length === 1
    ? `This will show them ${shown[0].name} and its notes, until their work there is done.`
    : `This will show them ${counted(shown.length, 'more site')} with the notes, until their work there is done.`;
};
