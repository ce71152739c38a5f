import { distanceM, formatCount } from '@field-service/rules';
import { cellStyles } from '../../components/table/cell-styles';
import Text from '../../components/Text';
import { useIsPending, useNow, useZone } from '../../hooks/useLocal';
import { colours } from '../../theme';
import { formatDistance } from '../../utils/format';
import { formatFieldValue } from '../../utils/sites/field-values';
import { formatNear } from '../../utils/tasks/due';
import SitePin from './SitePin';

const firstDueOf = ({ tasks }) =>
  tasks.reduce((first, { dueAt }) => (dueAt && (!first || dueAt < first) ? dueAt : first), null);

const NameCell = ({ row }) => (
  <>
    <SitePin site={row} size={28} />
    <Text kind="label" numberOfLines={2} style={cellStyles.name}>
      {row.name}
    </Text>
    {useIsPending(row.id) && (
      <Text kind="caption" colour={colours.warning}>
        Pending sync
      </Text>
    )}
  </>
);

const DueCell = ({ row }) => {
  const [dueAt, now, zone] = [firstDueOf(row), useNow(), useZone()];
  return (
    <Text kind="cell" colour={row.overdue ? colours.danger : colours.secondary} numberOfLines={1}>
      {dueAt ? formatNear(dueAt, now, zone) : ''}
    </Text>
  );
};

const fieldColumn = (field) => ({
  key: field.id,
  title: field.label,
  width: 130,
  optional: true,
  numeric: field.kind === 'number',
  text: ({ location }) => formatFieldValue(field, location.fields?.[field.id]),
  ...(field.kind !== 'text' && { sortKey: ({ location }) => location.fields?.[field.id] }),
});

/** The columns of the sites table. One sorts by its `sortKey`, or else by its text. Distances are `from` a position. */
export const siteColumns = ({ regions, siteFields, from }) => {
  const regionNames = new Map(regions.map(({ id, name }) => [id, name]));
  const optional = (key, title, width) => ({
    key,
    title,
    width,
    optional: true,
    text: ({ location }) => location[key] ?? '',
  });
  return [
    { key: 'name', title: 'Site', width: 200, grow: true, Cell: NameCell, sortKey: (site, { nameKey }) => nameKey },
    { key: 'region', title: 'Region', width: 130, spare: 1, text: ({ regionId }) => regionNames.get(regionId) ?? '' },
    {
      key: 'open',
      title: 'Open',
      width: 72,
      spare: 2,
      numeric: true,
      text: ({ tasks }) => (tasks.length ? formatCount(tasks.length) : ''),
      sortKey: ({ tasks }) => tasks.length,
    },
    { key: 'due', title: 'Next due', width: 145, spare: 3, Cell: DueCell, sortKey: firstDueOf },
    optional('code', 'Code', 100),
    optional('type', 'Type', 130),
    optional('address', 'Address', 200),
    from && {
      ...optional('distance', 'Distance', 100),
      numeric: true,
      text: (site) => formatDistance(distanceM(from, site)),
      sortKey: (site) => distanceM(from, site),
    },
    ...siteFields.map(fieldColumn),
  ].filter(Boolean);
};
