import { StyleSheet, View } from 'react-native';

// On a phone, tasks are ticked and then a day is chosen. Only the browser drags.

export const Draggable = ({ children }) => children;

export const DropCell = ({ children }) => <View style={styles.cell}>{children(false)}</View>;

const styles = StyleSheet.create({ cell: { flex: 1 } });
