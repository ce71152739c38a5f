import { StyleSheet, View } from 'react-native';
import { canShowMap, NO_MAP } from '../../components/map/map-support';
import Notice from '../../components/Notice';
import { colours, space } from '../../theme';

const NoMapNotice = () =>
  canShowMap() ? null : (
    <View style={styles.notice}>
      <Notice colour={colours.warning}>{NO_MAP}</Notice>
    </View>
  );

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.gutter, paddingBottom: space.gap } });

export default NoMapNotice;
