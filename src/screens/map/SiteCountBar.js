import { counted, formatCount, LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Text from '../../components/Text';
import { useIsDesk } from '../../hooks/useDesk';
import { useCan } from '../../hooks/useLocal';
import { tell, warn } from '../../services/platform/toast';
import { useSiteFilters } from '../../stores/site-filters.store';
import { colours, sizes, space } from '../../theme';
import { sitesWithin } from '../../utils/map/map-markers';
import { sitesIn } from '../../utils/sites/site-tree';
import SelectionActions from './SelectionActions';
import { useAwaitsWork } from './useSites';

const countOfChosen = (chosen, test) => {
  const hidden = test ? chosen.length - chosen.filter(test).length : 0;
  return `${formatCount(chosen.length)} selected${hidden ? `, ${formatCount(hidden)} hidden` : ''}`;
};

/** Starts a selection: with the sites in view, or on a phone also by ticking them in the list. */
const SelectButton = ({ matches, withMap, choice }) => {
  const isDesk = useIsDesk();
  const [offered, setOffered] = useState(null);
  const sitesInView = () => {
    const { view } = useSiteFilters.getState();
    return withMap && view ? sitesWithin(matches, view) : [];
  };
  const tickInList = () => {
    useSiteFilters.setState({ listShown: true });
    choice.start();
  };
  if (isDesk) {
    const select = () => (sitesInView().length ? choice.choose(sitesInView()) : tell('There are no sites in view.'));
    return (
      withMap && (
        <Button title="Select those in view" icon="checkmark-done" look="link" style={styles.link} onPress={select} />
      )
    );
  }
  const ask = () => (sitesInView().length ? setOffered(sitesInView()) : tickInList());
  return (
    <>
      <Button title="Select sites" icon="checkmark-done" iconOnly look="link" onPress={ask} />
      {offered && (
        <Chooser
          title="Select"
          options={[
            { value: 'view', title: 'Sites in view', detail: `${counted(offered.length, 'site')} on the map now` },
            { value: 'list', title: 'Select from the list', detail: 'Tick them one by one' },
          ]}
          onChoose={(way) => (way === 'view' ? choice.choose(offered) : tickInList())}
          onClose={() => setOffered(null)}
        />
      )}
    </>
  );
};

/** The foot of the Map tab: how many sites match or are selected, what can be done with them, and `children`. */
const SiteCountBar = ({ sites, test, matches, withMap, choice, children }) => {
  const navigation = useNavigation();
  const [isDesk, canAssign] = [useIsDesk(), useCan('task.edit')];
  const countOfMatches = useAwaitsWork() ? 'Loading tasks' : counted(matches?.count ?? 0, 'site');
  const { chosenIds } = choice;
  // A table always has its boxes, so there an empty selection is none.
  const isSelecting = isDesk ? chosenIds?.size > 0 : Boolean(chosenIds);
  const chosen = useMemo(() => Array.from(chosenIds ?? [], sites.siteAt).filter(Boolean), [chosenIds, sites]);

  const addTaskTo = (some) => {
    if (some.length <= LIMITS.bulkTasks) navigation.navigate('TaskForm', { locationIds: some.map(({ id }) => id) });
    else warn(`Tasks go to at most ${counted(LIMITS.bulkTasks, 'site')} at once. Narrow the filters first.`);
  };
  const actions = isSelecting && <SelectionActions sites={chosen} onAddTask={() => addTaskTo(chosen)} />;

  return (
    <View style={[styles.bar, isDesk && styles.roomy]}>
      <View style={styles.line}>
        <Text kind="label" aria-live="polite" style={isDesk && isSelecting ? styles.beforeActions : styles.fill}>
          {isSelecting ? countOfChosen(chosen, test) : countOfMatches}
        </Text>
        {isDesk && actions}
        {!isSelecting && canAssign && matches && (
          <Button
            title="Add task to all"
            icon="add"
            look="link"
            style={styles.link}
            onPress={() => addTaskTo(sitesIn(matches))}
          />
        )}
        {!isSelecting && matches && <SelectButton matches={matches} withMap={withMap} choice={choice} />}
        {isSelecting && <Button title="Stop selecting" icon="close" iconOnly look="link" onPress={choice.stop} />}
        {children}
      </View>
      {!isDesk && actions}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  roomy: { paddingVertical: space.tight },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target, paddingLeft: space.tight },
  fill: { flexGrow: 1, flexShrink: 1 },
  beforeActions: { paddingRight: space.gutter },
  link: { minHeight: sizes.target, flexShrink: 1, paddingHorizontal: space.tight, gap: space.tight },
});

export default SiteCountBar;
