import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Page from '../../components/Page';
import { useReady } from '../../hooks/useLocal';
import { space, surfaces } from '../../theme';
import FirstSync from '../shared/FirstSync';
import InboxRow from './InboxRow';
import { markRead } from './open-alert';
import { useInboxRows } from './useInbox';

const EMPTY = (
  <EmptyState
    icon="notifications-outline"
    title="Nothing new"
    hint="New and changed work, reminders and anything that could not be saved are kept here for 30 days."
  />
);

const InboxScreen = ({ navigation }) => {
  const rows = useInboxRows();
  const ready = useReady();
  const [expandedId, setExpandedId] = useState(null);
  const unreadIds = rows.filter(({ isRead }) => !isRead).flatMap(({ entryIds }) => entryIds);

  const renderRow = ({ item: row }) => {
    const isExpanded = row.entryIds.includes(expandedId);
    const toggle = () => {
      setExpandedId(isExpanded ? null : row.id);
      markRead(row.entryIds);
    };
    return <InboxRow row={row} isExpanded={isExpanded} onToggle={toggle} />;
  };
  const footer = unreadIds.length > 0 && (
    <Button title="Mark all as read" icon="checkmark-done" look="secondary" onPress={() => markRead(unreadIds)} />
  );
  return (
    <Page fill title="Inbox" onBack={navigation.goBack} footer={footer}>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={renderRow}
        ListEmptyComponent={ready ? EMPTY : <FirstSync />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ list: { ...surfaces.column, padding: space.gutter } });

export default InboxScreen;
