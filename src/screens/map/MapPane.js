import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useColouring } from '../../hooks/useColouring';
import { useIsDesk } from '../../hooks/useDesk';
import { useOpenId } from '../../hooks/useOpenId';
import { changeFilters, mapTabCamera, useSiteFilters } from '../../stores/site-filters.store';
import { NO_FILTERS } from '../../utils/sites/site-search';
import ColourBy from './ColourBy';
import MapOverlay from './MapOverlay';
import MapSurface from './MapSurface';
import { useWhyNoMatches } from './NoMatches';

const openRegion = ({ id }) => {
  useSiteFilters.setState({ byRegion: false });
  changeFilters({ regionId: id });
};

/** The Map tab's map, whose view is kept between sessions. It marks the selection, or else the site in the panel. */
const MapPane = ({ matches, regions, choice, coveredTop }) => {
  const byRegion = useSiteFilters((state) => state.byRegion);
  const isDesk = useIsDesk();
  const whyNone = useWhyNoMatches();
  const openId = useOpenId('LocationDetail');
  const openIds = useMemo(() => (isDesk && openId ? new Set([openId]) : null), [isDesk, openId]);
  // The table and the count answer a click first, and the markers follow.
  const selectedIds = useAfterPaint(choice.chosenIds?.size ? choice.chosenIds : openIds);
  const select = (ids, { add }) => (add ? choice.add : choice.choose)(ids.map((id) => ({ id })));
  return (
    <MapSurface
      camera={mapTabCamera}
      group={matches}
      regions={byRegion ? regions : null}
      colouring={useColouring()}
      withTeammates
      onPressRegion={openRegion}
      selectedIds={selectedIds}
      onSelect={select}
      coveredTop={coveredTop}
      tools={<ColourBy />}
    >
      {!matches && !isDesk && (
        <Card style={styles.nothing}>
          <Text kind="strong" centred>
            {whyNone.title}
          </Text>
          <Button title="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
        </Card>
      )}
      <MapOverlay />
    </MapSurface>
  );
};

const styles = StyleSheet.create({ nothing: { position: 'absolute', top: '25%', alignSelf: 'center' } });

export default memo(MapPane);
