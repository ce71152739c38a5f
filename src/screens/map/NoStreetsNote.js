import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { useCan } from '../../hooks/useLocal';
import { hasDetail, useMapLayers } from '../../hooks/useMapLayers';
import { colours, radii, space } from '../../theme';
import { isWithin, middleOf } from '../../utils/map/map-bounds';
import { openInGoogleMaps } from './site-actions';

const CLOSE_ZOOM = 13;
// On a shorter map, the admin's part of the note would cover the site in the middle.
const HEIGHT_FOR_ADVICE = 560;

/** Close up where the map has no streets, offers Google Maps, and tells an admin how to get some. */
const NoStreetsNote = ({ viewport, mapHeight }) => {
  const navigation = useNavigation();
  const { layers, layer, isKnown } = useMapLayers();
  const needsStreets = useCan('workspace.manage') && !layers.some(hasDetail) && mapHeight >= HEIGHT_FOR_ADVICE;
  const middle = middleOf(viewport);
  const isDetailed = layer.streets ? isWithin(layer.streets.bounds, middle) : hasDetail(layer);
  if (!isKnown || isDetailed || middle.zoom < CLOSE_ZOOM) return null;
  return (
    <>
      {needsStreets && (
        <Text kind="caption" style={styles.words}>
          For streets here, add a map file or a tile address.
        </Text>
      )}
      <View style={styles.buttons}>
        <Chip title="Open in Google Maps" icon="open-outline" role="button" onPress={() => openInGoogleMaps(middle)} />
        {needsStreets && <Chip title="Add streets" role="button" onPress={() => navigation.navigate('MapLayers')} />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  words: {
    paddingVertical: space.tight,
    paddingHorizontal: space.gap,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight, maxWidth: '100%', pointerEvents: 'box-none' },
});

export default NoStreetsNote;
