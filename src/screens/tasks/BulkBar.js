import { counted, formatCount } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useIsDesk } from '../../hooks/useDesk';
import { colours, sizes, space, surfaces } from '../../theme';
import AssigneeChooser from './AssigneeChooser';
import BulkEditDialog from './BulkEditDialog';
import BulkRemoval from './BulkRemoval';
import { useBulkEdit } from './useBulkEdit';

const nameOf = (tasks, hiddenCount) =>
  counted(tasks.length, 'task') + (hiddenCount ? ` (${formatCount(hiddenCount)} hidden)` : '');

const Hidden = ({ count, onShow }) => (
  <Touch label="Show the selected tasks" style={styles.hidden} onPress={onShow}>
    <Text kind="secondary" colour={colours.warning} aria-live="polite">
      {formatCount(count)} hidden by filters
    </Text>
    <Text kind="label">Show</Text>
  </Touch>
);

/** Assigns, edits or removes the tasks chosen in a `useTaskList`, as one action. They stay chosen afterwards. */
const BulkBar = ({ list: { chosen: tasks, selectable, hiddenCount, showChosen, stop } }) => {
  const { edit, reassign, remove, isPending } = useBulkEdit();
  const isDesk = useIsDesk();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const these = nameOf(tasks, hiddenCount);
  const button = (name) => ({ title: name, disabled: !tasks.length || isPending, onPress: () => setAsking(name) });
  const describe = (some) => {
    const listedIds = new Set(selectable.map(({ id }) => id));
    return nameOf(some, some.filter(({ id }) => !listedIds.has(id)).length);
  };

  return (
    <View style={styles.bar}>
      {isDesk && (
        <Row style={styles.count}>
          <Button title="Stop selecting" icon="close" iconOnly look="link" onPress={stop} />
          <Text kind="strong" aria-live="polite">
            {formatCount(tasks.length)} selected
          </Text>
        </Row>
      )}
      {hiddenCount > 0 && <Hidden count={hiddenCount} onShow={showChosen} />}
      <Row style={isDesk ? styles.atEnd : styles.across}>
        <Button {...button('Assign')} style={styles.button} />
        <Button {...button('Edit')} look="secondary" style={styles.button} />
        <Button {...button('Remove')} icon="trash-outline" iconOnly look="danger" />
      </Row>
      {asking === 'Assign' && (
        <AssigneeChooser
          tasks={tasks}
          title={`Assign ${these} to`}
          onChoose={(userId) => reassign(tasks, userId)}
          onClose={close}
        />
      )}
      {asking === 'Edit' && (
        <BulkEditDialog
          title={`Edit ${these}`}
          tasks={tasks}
          onSave={(values) => edit(tasks, values)}
          onClose={close}
        />
      )}
      {asking === 'Remove' && <BulkRemoval tasks={tasks} describe={describe} onRemove={remove} onClose={close} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colours.controlEdge,
    backgroundColor: colours.card,
  },
  count: { gap: space.gap, marginLeft: -space.gutter },
  hidden: surfaces.row,
  atEnd: { marginLeft: 'auto' },
  across: { width: '100%' },
  button: { flexGrow: 1, minWidth: 100, minHeight: sizes.target },
});

export default BulkBar;
