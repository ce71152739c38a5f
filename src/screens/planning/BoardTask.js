import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, space, surfaces } from '../../theme';
import { Draggable } from './dragging';

/** A task that can be ticked or dragged. `lead` goes before its site's name, and children are its buttons. */
const BoardTask = ({ task, siteOf, isTicked, toggle, lead = '', facts, warning, children }) => {
  const site = siteOf(task)?.name ?? 'Unknown site';
  const detail = facts.filter(Boolean).join(' · ');
  return (
    <Draggable id={task.id}>
      <View style={[styles.row, isTicked && styles.ticked]}>
        <Touch
          role="checkbox"
          aria-checked={isTicked}
          label={`${task.title} at ${site}`}
          accessibilityHint={[task.urgent && 'Urgent', detail, warning].filter(Boolean).join('. ')}
          style={[surfaces.row, styles.fill]}
          onPress={() => toggle(task.id)}
        >
          <Icon
            name={isTicked ? 'checkbox' : 'square-outline'}
            size={18}
            colour={isTicked ? colours.cream : colours.meta}
          />
          <View style={styles.fill}>
            <Text kind="label" numberOfLines={1}>
              {lead}
              {task.urgent && (
                <Text kind="label" colour={colours.danger}>
                  {'Urgent · '}
                </Text>
              )}
              {site}
            </Text>
            <Text kind="caption" numberOfLines={1}>
              {task.title}
            </Text>
            <Text kind="caption">{detail}</Text>
            {warning ? (
              <Text kind="caption" colour={colours.warning}>
                {warning}
              </Text>
            ) : null}
          </View>
        </Touch>
        {children}
      </View>
    </Draggable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tight,
    paddingLeft: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colours.edge,
  },
  ticked: { backgroundColor: colours.chosen },
  fill: { flex: 1 },
});

export default BoardTask;
