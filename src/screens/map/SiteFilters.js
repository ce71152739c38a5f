import { canForAll, COMPLIANCE_LABELS, ROLE_LABELS, STATUS_LABELS } from '@field-service/rules';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipStrip from '../../components/ChipStrip';
import Row from '../../components/Row';
import Select from '../../components/Select';
import { useIsDesk } from '../../hooks/useDesk';
import { useChoices, useMe, useSiteIndex } from '../../hooks/useLocal';
import { useProgrammes } from '../../hooks/useProgrammes';
import { usePosition } from '../../stores/position.store';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { space } from '../../theme';
import { byName } from '../../utils/format';
import { NONE } from '../../utils/filters';
import { isFiltering, NO_FILTERS, NO_REGION } from '../../utils/sites/site-search';
import FieldFilter from './FieldFilter';
import GroupByRegion from './GroupByRegion';
import { useLocate } from './site-actions';

const STATUSES = Object.entries({ ...STATUS_LABELS, completed: 'No open tasks' }).map(([id, name]) => ({ id, name }));
const COMPLIANCES = Object.entries(COMPLIANCE_LABELS).map(([id, name]) => ({ id, name }));

/** A chip that filters by one of `choices`. It is hidden when there are none. */
const Filter = ({ name, label, any, choices }) => {
  const value = useSiteFilters(({ filters }) => filters[name]);
  // A filter on a region, type or member that has gone would hide every site, with no chip lit to say why.
  const isGone = value !== null && !choices.some(({ id }) => id === value);
  useEffect(() => {
    if (isGone) changeFilters({ [name]: null });
  }, [isGone, name]);
  if (!choices.length) return null;
  const options = [
    { value: null, title: any },
    ...choices.map((one) => ({ value: one.id, title: one.name, detail: one.detail })),
  ];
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

/** A chip that turns a filter on and off. An `occasional` one is hidden while no site would pass it. */
const Toggle = ({ name, title, occasional }) => {
  const isOn = useSiteFilters(({ filters }) => filters[name]);
  const { totals } = useSiteIndex();
  if (occasional && !isOn && !totals[name]) return null;
  return <Chip title={title} selected={isOn} onPress={() => changeFilters({ [name]: !isOn })} />;
};

/** The filters' chips. One more suits what is shown: grouping `withMap`, and else the order of a phone's list. */
const SiteFilters = ({ types, regions, withMap }) => {
  const isDesk = useIsDesk();
  const isNarrowed = useSiteFilters(({ filters }) => isFiltering({ ...filters, search: '' }));
  const members = useChoices('members').map(({ userId, name, email, role }) => ({
    id: userId,
    name,
    detail: email ?? ROLE_LABELS[role],
  }));
  const assignees = canForAll(useMe(), 'task.see') ? [{ id: NONE, name: 'Unassigned' }, ...members] : [];
  const programmes = useProgrammes().map(({ id, title }) => ({ id, name: title }));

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
      {withMap ? <GroupByRegion /> : !isDesk && <NearestFirst />}
      <Filter name="status" label="Status" any="Any status" choices={STATUSES} />
      <Toggle name="overdue" title="Overdue" />
      <Toggle name="urgent" title="Urgent" occasional />
      <Toggle name="defective" title="Open defects" occasional />
      <Filter name="type" label="Type" any="All types" choices={types.map((id) => ({ id, name: id })).sort(byName)} />
      <Filter name="assigneeId" label="Assignee" any="Anyone" choices={assignees} />
      <Filter name="programmeId" label="Programme" any="All sites" choices={programmes} />
      <Filter name="compliance" label="Compliance" any="Any state" choices={programmes.length ? COMPLIANCES : []} />
      <FieldFilter />
    </>
  );

  // A mouse cannot swipe a strip along.
  return isDesk ? (
    <Row wrap style={styles.wrapped}>
      {chips}
    </Row>
  ) : (
    <ChipStrip>{chips}</ChipStrip>
  );
};

const styles = StyleSheet.create({
  wrapped: { gap: space.tight, paddingVertical: space.tight, paddingHorizontal: space.gutter },
});

export default memo(SiteFilters);
