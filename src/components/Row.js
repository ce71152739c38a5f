import { StyleSheet, View } from 'react-native';
import { surfaces } from '../theme';

const Row = ({ wrap, style, ...props }) => <View style={[surfaces.row, wrap && styles.wrap, style]} {...props} />;

const styles = StyleSheet.create({ wrap: { flexWrap: 'wrap' } });

export default Row;
