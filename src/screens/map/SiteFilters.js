import { canForAll, STATUS_LABELS } from '@field-service/rules';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import Chip from '../../components/Chip';
import ChipStrip from '../../components/ChipStrip';
import Row from '../../components/Row';
import Select from '../../components/Select';
import { useChoices, useMe } from '../../hooks/useLocal';
import { usePosition } from '../../stores/position.store';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { space } from '../../theme';
import { byName } from '../../utils/format';
import { NONE } from '../../utils/filters';
import { isFiltering, NO_FILTERS, NO_REGION } from '../../utils/sites/site-search';
import { useLocate } from './site-actions';

const STATUSES = Object.entries({ ...STATUS_LABELS, completed: 'No open tasks' }).map(([id, name]) => ({ id, name }));

/** A chip that filters by one of `choices`. It is hidden when there are none. */
const Filter = ({ name, label, any, choices }) => {
  const value = useSiteFilters(({ filters }) => filters[name]);
  // A filter on a region, type or member that has gone would hide every site, with no chip lit to say why.
  const isGone = value !== null && !choices.some(({ id }) => id === value);
  useEffect(() => {
    if (isGone) changeFilters({ [name]: null });
  }, [isGone, name]);
  if (!choices.length) return null;
  const options = [{ value: null, title: any }, ...choices.map((one) => ({ value: one.id, title: one.name }))];
  return <Select chip label={label} value={value} options={options} onChange={(id) => changeFilters({ [name]: id })} />;
};

const NearestFirst = () => {
  const located = usePosition(({ point }) => Boolean(point));
  const selected = useSiteFilters(({ nearestFirst }) => nearestFirst) && located;
  const { locating, locate } = useLocate(() => useSiteFilters.setState({ nearestFirst: true }));
  const stop = () => useSiteFilters.setState({ nearestFirst: false });
  return (
    <Chip
      title="Nearest first"
      icon="locate"
      selected={selected}
      disabled={locating}
      onPress={selected ? stop : locate}
    />
  );
};

const SiteFilters = ({ types, regions, forMap, forList }) => {
  const [overdue, byRegion, isNarrowed] = useSiteFilters(
    useShallow((state) => [state.filters.overdue, state.byRegion, isFiltering({ ...state.filters, search: '' })]),
  );
  const members = useChoices('members').map(({ userId, name }) => ({ id: userId, name }));
  const assignees = canForAll(useMe(), 'task.see') ? [{ id: NONE, name: 'Unassigned' }, ...members] : [];

  const chips = (
    <>
      {isNarrowed && (
        <Chip
          title="Clear"
          label="Clear all filters"
          icon="close"
          role="button"

          onPress={() => changeFilters(NO_FILTERS)}
        />
      )}
      <Filter name="regionId" label="Region" any="All regions" choices={[...regions, NO_REGION]} />
      {forMap && (
        <Chip
          title="Group by region"
          icon="layers-outline"
          selected={byRegion}
          onPress={() => useSiteFilters.setState({ byRegion: !byRegion })}
        />
      )}
      {forList && <NearestFirst />}
      <Filter name="status" label="Status" any="Any status" choices={STATUSES} />
      <Chip title="Overdue" selected={overdue} onPress={() => changeFilters({ overdue: !overdue })} />
      <Filter name="type" label="Type" any="All types" choices={types.map((id) => ({ id, name: id })).sort(byName)} />
      <Filter name="assigneeId" label="Assignee" any="Anyone" choices={assignees} />
    </>
  );

  // Both panes mean a wide window, and likely a mouse, which cannot swipe a strip along.
  return forMap && forList ? (
    <Row wrap style={styles.wrapped}>
      {chips}
    </Row>
  ) : (
    <ChipStrip>{chips}</ChipStrip>
  );
};

const styles = StyleSheet.create({
  wrapped: { flex: 1, gap: space.tight, paddingRight: space.gutter },
});

export default memo(SiteFilters);
