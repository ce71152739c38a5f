import { formatCount, TOPICS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useNow, useZone } from '../../hooks/useLocal';
import { useWords } from '../../hooks/useWords';
import { colours, space, surfaces } from '../../theme';
import { noticeWordsOf, rowWordsOf, targetOf } from '../../utils/inbox';
import { formatNear } from '../../utils/tasks/due';
import { markRead, routeOf } from './open-alert';

const MOST_LISTED = 20;

const labelOf = (...parts) => parts.filter(Boolean).join(', ');

const useOpening = (target) => {
  const navigation = useNavigation();
  const open = () => {
    markRead(target.entryIds);
    const route = routeOf(target);
    if (route) navigation.navigate(...route);
  };
  return { open, leadsOn: Boolean(routeOf(target)) };
};

const Part = ({ title, body, target }) => {
  const { open, leadsOn } = useOpening(target);
  return (
    <Touch label={labelOf(title, body)} style={styles.part} onPress={open}>
      <View style={styles.words}>
        <Text kind="cell">{title}</Text>
        {body ? <Text kind="caption">{body}</Text> : null}
      </View>
      {leadsOn && <Icon name="chevron-forward" size={16} colour={colours.meta} />}
    </Touch>
  );
};

const Parts = ({ row }) => {
  const words = useWords();
  const listed = row.notices.slice(0, MOST_LISTED);
  const more = row.count - listed.length;
  return (
    <>
      {listed.map((notice, place) => (
        <Part key={notice.id ?? place} {...noticeWordsOf(row, notice, words)} target={targetOf(row, notice)} />
      ))}
      {more > 0 && <Part title={`And ${formatCount(more)} more`} target={targetOf(row)} />}
    </>
  );
};

/** One notice, which opens its record, or several that came together, which a tap lists. */
const InboxRow = ({ row, isExpanded, onToggle }) => {
  const { title, body } = rowWordsOf(row, useWords());
  const when = formatNear(row.at, useNow(), useZone());
  const { open, leadsOn } = useOpening(targetOf(row));
  const isSeveral = row.count > 1;
  const chevron = isSeveral ? (isExpanded ? 'chevron-up' : 'chevron-down') : leadsOn && 'chevron-forward';
  return (
    <View style={styles.card}>
      <Touch
        label={labelOf(!row.isRead && 'Unread', title, body, when)}
        aria-expanded={isSeveral ? isExpanded : undefined}
        style={styles.head}
        onPress={isSeveral ? onToggle : open}
      >
        <View style={[styles.disc, !row.isRead && styles.unread]}>
          <Icon name={TOPICS[row.topic].icon} size={18} colour={row.isRead ? colours.meta : colours.onCream} />
        </View>
        <View style={styles.words}>
          <Text kind={row.isRead ? 'body' : 'strong'} colour={row.isRead && colours.secondary}>
            {title}
          </Text>
          {body && !(isSeveral && isExpanded) ? <Text kind="secondary">{body}</Text> : null}
          <Text kind="caption">{when}</Text>
        </View>
        {chevron && <Icon name={chevron} size={16} colour={colours.meta} />}
      </Touch>
      {isSeveral && isExpanded && <Parts row={row} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...surfaces.card, marginBottom: space.gap },
  head: { ...surfaces.row, paddingVertical: space.gap, paddingHorizontal: space.gutter },
  part: {
    ...surfaces.row,
    marginHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colours.edge,
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.edge,
  },
  unread: { backgroundColor: colours.cream },
  words: { flex: 1, gap: 2 },
});

export default InboxRow;
