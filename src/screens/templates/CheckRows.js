import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import List from '../../components/List';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, space, surfaces } from '../../theme';
import { describeCheck, withCheckAt } from '../../utils/evidence/template-checks';

/** A template's `checks`, to be opened and reordered, between a `header` and a `footer`. `errors` are the form's. */
const CheckRows = ({ checks, errors, header, footer, onChange, onOpen }) => {
  const renderRow = ({ item: check, index }) => {
    const mover = (by, way) => ({
      title: `Move ${check.label} ${way}`,
      icon: `arrow-${way}`,
      iconOnly: true,
      look: 'link',
      disabled: !checks[index + by],
      onPress: () => onChange(withCheckAt(checks, check, index + by)),
    });
    const error = errors?.[index]?.label?.message;
    return (
      <View style={styles.row}>
        <View style={styles.check}>
          <Touch label={`Edit ${check.label}`} style={styles.words} onPress={() => onOpen(check.id)}>
            <Text kind="strong" numberOfLines={3}>{`${index + 1}. ${check.label}`}</Text>
            <Text kind="caption" colour={error && colours.danger} numberOfLines={2}>
              {error ?? describeCheck(check)}
            </Text>
          </Touch>
          <Button {...mover(-1, 'up')} />
          <Button {...mover(1, 'down')} />
        </View>
      </View>
    );
  };
  return (
    <List
      data={checks}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={surfaces.list}>{footer}</View>}
    />
  );
};

const styles = StyleSheet.create({
  header: { ...surfaces.content, paddingBottom: space.tight },
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingTop: space.tight },
  check: { ...surfaces.card, ...surfaces.row, gap: 0, paddingLeft: space.gutter, padding: space.tight },
  words: { flex: 1, justifyContent: 'center', paddingVertical: space.tight },
});

export default CheckRows;
