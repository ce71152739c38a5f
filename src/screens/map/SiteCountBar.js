import { counted, formatCount, LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCan } from '../../hooks/useLocal';
import { warn } from '../../services/platform/toast';
import { useSiteFilters } from '../../stores/site-filters.store';
import { sizes, space } from '../../theme';
import { sitesWithin } from '../../utils/map/map-markers';
import { sitesIn } from '../../utils/sites/site-tree';

const idsOf = (sites) => sites.map(({ id }) => id);

/** How many sites match, and the ways to give many a task: all of them, those in view, or those ticked. */
const SiteCountBar = ({ matches, withMap, choice }) => {
  const navigation = useNavigation();
  const canAssign = useCan('task.edit');
  const [ways, setWays] = useState(null);
  const chosenIds = choice.chosenIds && [...choice.chosenIds];

  const assign = (locationIds) => {
    if (locationIds.length > LIMITS.bulkTasks) {
      return warn(`Tasks go to at most ${counted(LIMITS.bulkTasks, 'site')} at once. Narrow the filters first.`);
    }
    choice.stop();
    return navigation.navigate('TaskForm', { locationIds });
  };
  const chooseSome = () => {
    const { view } = useSiteFilters.getState();
    const inView = withMap && view ? sitesWithin(matches, view) : [];
    if (!inView.length) return choice.start();
    return setWays([
      {
        value: 'view',
        title: 'Sites in view',
        detail: `${counted(inView.length, 'site')} on the map now`,
        follow: () => assign(idsOf(inView)),
      },
      { value: 'list', title: 'Select from the list', detail: 'Tick them one by one', follow: choice.start },
    ]);
  };
  const link = { icon: 'clipboard-outline', look: 'link', style: styles.link };

  return (
    <Row style={styles.bar}>
      <Text kind="label" aria-live="polite" style={styles.count}>
        {chosenIds ? `${formatCount(chosenIds.length)} selected` : counted(matches?.count ?? 0, 'site')}
      </Text>
      {chosenIds && (
        <>
          {canAssign && (
            <Button
              {...link}
              title="Add task to these"
              disabled={!chosenIds.length}
              onPress={() => assign(chosenIds)}
            />
          )}
          <Button title="Stop selecting" icon="close" iconOnly look="link" onPress={choice.stop} />
        </>
      )}
      {!chosenIds && canAssign && matches && (
        <>
          <Button {...link} title="Add task to all" onPress={() => assign(idsOf(sitesIn(matches)))} />
          <Button title="Select sites" icon="checkmark-done" iconOnly look="link" onPress={chooseSome} />
        </>
      )}
      {ways && (
        <Chooser
          title="Add a task to"
          options={ways}
          onChoose={(way) => ways.find(({ value }) => value === way).follow()}
          onClose={() => setWays(null)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: sizes.target, paddingLeft: space.gutter, paddingRight: space.gap, gap: 0 },
  count: { flex: 1 },
  link: { minHeight: sizes.target, flexShrink: 1, paddingHorizontal: space.tight, gap: space.tight },
});

export default SiteCountBar;
