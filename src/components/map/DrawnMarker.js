import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout, Marker } from 'react-native-maps';
import { colours, radii, space } from '../../theme';
import { CENTRED, mapSizes } from '../../theme/map';
import Text from '../Text';
import MarkerImage from './MarkerImage';

const DRAWING_MS = 400;
const { marker: SIDE, caption: CAPTION } = mapSizes;

/**
 * A marker made of a sized view, because iOS shows nothing for a marker's `image`. Watching views is costly, so the
 * map does so only for a moment after the `face` changes.
 */
const DrawnMarker = ({ face: { svg, text, ink, fontSize, rank }, label, caption, ...props }) => {
  const look = `${svg} ${text} ${caption}`;
  const [drawn, setDrawn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker title={label} anchor={CENTRED} zIndex={rank} tracksViewChanges={drawn !== look} {...props}>
      <View collapsable={false} style={caption ? styles.captioned : styles.face}>
        <View style={styles.face}>
          <MarkerImage svg={svg} size={SIDE} style={StyleSheet.absoluteFill} />
          {text ? (
            <Text kind="label" colour={ink} allowFontScaling={false} style={{ fontSize }}>
              {text}
            </Text>
          ) : null}
        </View>
        {caption ? (
          <Text kind="caption" colour={colours.cream} numberOfLines={1} allowFontScaling={false} style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </View>
      {/* Screen readers get a marker's name only from `title`. This blank keeps a tap from showing it in a bubble. */}
      <Callout tooltip>
        <View collapsable={false} style={styles.blank} />
      </Callout>
    </Marker>
  );
};

const styles = StyleSheet.create({
  face: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  // As much room above as the caption takes below, which keeps the face on its point.
  captioned: {
    width: CAPTION.width,
    height: SIDE + 2 * CAPTION.height,
    paddingTop: CAPTION.height,
    alignItems: 'center',
  },
  caption: {
    lineHeight: CAPTION.height,
    paddingHorizontal: space.tight,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colours.card,
  },
  blank: { width: 1, height: 1 },
});

export default DrawnMarker;
