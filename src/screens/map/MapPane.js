import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { changeFilters, mapTabCamera, useSiteFilters } from '../../stores/site-filters.store';
import { NO_FILTERS } from '../../utils/sites/site-search';
import MapOverlay from './MapOverlay';
import MapSurface from './MapSurface';

const openRegion = ({ id }) => {
  useSiteFilters.setState({ byRegion: false });
  changeFilters({ regionId: id });
};

/** The Map tab's map, whose view is kept between sessions. */
const MapPane = ({ matches, regions, isAlone, ...props }) => {
  const byRegion = useSiteFilters((state) => state.byRegion);
  return (
    <MapSurface
      camera={mapTabCamera}
      group={matches}
      regions={byRegion ? regions : null}
      withTeammates
      onPressRegion={openRegion}
      {...props}
    >
      {!matches && isAlone && (
        <Card style={styles.nothing}>
          <Text kind="strong" centred>
            No sites match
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
