import { counted } from '@field-service/rules';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useChoices } from '../../hooks/useLocal';
import { useProgramme, useProgrammeSites } from '../../hooks/useProgrammes';
import { useSiteFilters } from '../../stores/site-filters.store';
import { colours, space, surfaces } from '../../theme';
import { COMPLIANCE_STATES } from '../../utils/programmes/compliance';
import { NO_FILTERS, NO_REGION } from '../../utils/sites/site-search';
import { openTab } from '../map/site-actions';
import NoProgramme from './NoProgramme';
import StandingRow from './StandingRow';

const STATES = [
  { value: null, title: 'Any state' },
  ...COMPLIANCE_STATES.map(({ id, title }) => ({ value: id, title })),
];

const dueFirst = ({ standing: a }, { standing: b }) => (a.nextDueOn > b.nextDueOn) - (a.nextDueOn < b.nextDueOn);

const SitesPage = ({ programme, compliance = null, regionId = null, navigation }) => {
  const { sites, byRegion } = useProgrammeSites(programme);
  const regions = [...useChoices('regions'), NO_REGION]
    .filter(({ id }) => byRegion.has(id) || id === regionId)
    .map(({ id, name }) => ({ value: id, title: name }));
  const rows = useMemo(
    () =>
      sites
        .filter((one) => (!compliance || one.state === compliance) && (!regionId || one.regionId === regionId))
        .sort(dueFirst),
    [sites, compliance, regionId],
  );
  const setter = (name) => (value) => navigation.setParams({ [name]: value ?? undefined });
  const showOnMap = () => {
    const filters = { ...NO_FILTERS, programmeId: programme.id, compliance, regionId };
    useSiteFilters.setState({ filters, colourBy: 'compliance', listShown: false });
    openTab(navigation, 'Map');
  };
  const renderRow = ({ item: { site, standing, state } }) => (
    <StandingRow
      title={[site.name, site.code].filter(Boolean).join(' · ')}
      standing={standing}
      state={state}
      style={styles.row}
      onPress={() => navigation.navigate('LocationDetail', { id: site.id })}
    />
  );
  const footer = rows.length > 0 && (
    <Button title="Show on map" icon="map-outline" look="secondary" onPress={showOnMap} />
  );

  return (
    <Page fill title={programme.title} onBack={navigation.goBack} footer={footer}>
      <Row wrap style={styles.row}>
        <Select chip label="State" options={STATES} value={compliance} onChange={setter('compliance')} />
        {(regions.length > 1 || Boolean(regionId)) && (
          <Select
            chip
            label="Region"
            options={[{ value: null, title: 'All regions' }, ...regions]}
            value={regionId}
            onChange={setter('regionId')}
          />
        )}
        <Text kind="secondary">{counted(rows.length, 'site')}</Text>
      </Row>
      <List
        key={`${compliance} ${regionId}`}
        data={rows}
        keyExtractor={({ site }) => site.id}
        renderItem={renderRow}
        ListEmptyComponent={<EmptyState icon="search" title="No sites match" hint="Choose another state or region." />}
      />
    </Page>
  );
};

/** Takes the programme's `id`, and optionally the `compliance` and the `regionId` of the sites to list. */
const ProgrammeSitesScreen = ({ navigation, route }) => {
  const { id, compliance, regionId } = route.params;
  const programme = useProgramme(id);
  if (!programme) return <NoProgramme onBack={navigation.goBack} />;
  return <SitesPage {...{ programme, compliance, regionId, navigation }} />;
};

const styles = StyleSheet.create({
  row: {
    ...surfaces.column,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderBottomWidth: 1,
    borderColor: colours.edge,
  },
});

export default ProgrammeSitesScreen;
