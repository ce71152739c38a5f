import { formatCount } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import List from '../../components/List';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { sizes, space, surfaces } from '../../theme';
import { FIGURES, filtersFor, handOverWords } from './workload-figures';

const Person = ({ person, onShow, onHandOver }) => (
  <View style={styles.row}>
    <View style={styles.person}>
      <Row style={styles.half}>
        <Text kind="strong" numberOfLines={2} style={styles.fill}>
          {person.name}
        </Text>
        {person.open > 0 && (
          <Button {...handOverWords(person)} look="link" style={styles.link} onPress={() => onHandOver(person)} />
        )}
      </Row>
      <Row style={styles.half}>
        {FIGURES.map(({ key, filter, ...look }) => (
          <StatTile
            key={key}
            of={person.name}
            figure={formatCount(person[key])}
            onPress={() => onShow(filtersFor(person, filter))}
            {...look}
          />
        ))}
      </Row>
    </View>
  </View>
);

const WorkloadCards = ({ people, empty, onShow, onHandOver }) => (
  <List
    data={people}
    keyExtractor={({ id }) => id}
    renderItem={({ item }) => <Person person={item} onShow={onShow} onHandOver={onHandOver} />}
    ListEmptyComponent={empty}
  />
);

const styles = StyleSheet.create({
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingBottom: space.gap },
  // The two halves share a line where there is room.
  person: { ...surfaces.card, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, padding: space.gap },
  half: { flexGrow: 1, flexBasis: 260, minHeight: sizes.target, gap: space.tight },
  fill: { flex: 1, paddingLeft: space.tight },
  link: { minHeight: sizes.target, paddingHorizontal: space.tight, gap: space.tight },
});

export default WorkloadCards;
