import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { CENTRED } from '../../theme/map';

const DRAWING_MS = 400;

/** A marker made of views. Watching those is costly, so the map does so only for a moment after `look` changes. */
const DrawnMarker = ({ look, style, children, ...props }) => {
  const [drawn, setDrawn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker anchor={CENTRED} tracksViewChanges={drawn !== look} {...props}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </Marker>
  );
};

export default DrawnMarker;
