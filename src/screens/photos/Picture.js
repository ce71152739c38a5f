import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

const ZOOM = 3;

const middleOf = (length) => (length * (ZOOM - 1)) / 2;

const ScrolledTo = ({ start, ...props }) => {
  const scroller = useRef(null);
  const begin = () => scroller.current?.scrollTo({ ...start, animated: false });
  return <ScrollView ref={scroller} nestedScrollEnabled onContentSizeChange={begin} {...props} />;
};

/** An image that fits its space, or while it `isZoomed` can be scrolled about from its middle. */
const Picture = ({ uri, label, isZoomed }) => {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const image = { source: { uri }, resizeMode: 'contain', accessibilityLabel: label };
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {isZoomed ? (
        <ScrolledTo start={{ y: middleOf(height) }}>
          <ScrolledTo horizontal start={{ x: middleOf(width) }}>
            <Image {...image} style={{ width: width * ZOOM, height: height * ZOOM }} />
          </ScrolledTo>
        </ScrolledTo>
      ) : (
        <Image {...image} style={styles.fill} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Picture;
