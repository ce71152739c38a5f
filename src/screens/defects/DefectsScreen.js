import { foldForSearch, formatCount, worstFirst } from '@field-service/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Page from '../../components/Page';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import { useIsDesk } from '../../hooks/useDesk';
import { useLocal, useReady } from '../../hooks/useLocal';
import { space, surfaces } from '../../theme';
import { visitsToRebook } from '../../utils/evidence/no-access';
import { wordsOf } from '../../utils/filters';
import FirstSync from '../shared/FirstSync';
import CloseDefectDialog from './CloseDefectDialog';
import DefectActions from './DefectActions';
import DefectCard from './DefectCard';
import DefectTable from './DefectTable';
import NoAccessCard from './NoAccessCard';

const VIEWS = {
  open: { name: 'Open', title: 'No open defects', hint: 'A failed check or a reported defect appears here at once.' },
  noAccess: { name: 'No access', title: 'Nothing to rebook', hint: 'A visit that could not get in appears here.' },
  closed: { name: 'Closed', title: 'No closed defects', hint: 'Those closed in the last 90 days appear here.' },
};
const NO_MATCH = { title: 'Nothing matches', hint: 'Try other words, or clear the search.' };

const listsOf = (records) => {
  const withStatus = (status) => records.where('defects', 'status', status).filter(({ deleted }) => !deleted);
  const withSite = (record) => ({ ...record, siteName: records.get('locations', record.locationId)?.name ?? '' });
  return {
    open: withStatus('open').sort(worstFirst).map(withSite),
    noAccess: visitsToRebook(records).map(withSite),
    closed: withStatus('closed')
      .sort((a, b) => Date.parse(b.closedAt) - Date.parse(a.closedAt))
      .map(withSite),
  };
};

const matching = (rows, search) => {
  const words = wordsOf(search);
  if (!words.length) return rows;
  return rows.filter((row) => {
    const text = foldForSearch(`${row.siteName} ${row.text ?? row.note}`);
    return words.every((word) => text.includes(word));
  });
};

const DefectsScreen = ({ navigation }) => {
  const lists = useLocal(['defect-lists'], ['defects', 'visits', 'tasks', 'locations'], listsOf);
  const [view, setView] = useState('open');
  const [search, setSearch] = useState('');
  const [closing, setClosing] = useState(null);
  const rows = useMemo(() => matching(lists[view], search), [lists, view, search]);
  const isDesk = useIsDesk();
  const empty = useReady() ? (
    <EmptyState icon="checkmark-done-outline" {...(lists[view].length ? NO_MATCH : VIEWS[view])} />
  ) : (
    <FirstSync />
  );

  const renderRow = ({ item }) => (
    <View style={styles.row}>
      {view === 'noAccess' ? (
        <NoAccessCard visit={item} />
      ) : (
        <DefectCard defect={item} withSite>
          {view === 'open' && <DefectActions defect={item} onCloseDefect={() => setClosing(item)} />}
        </DefectCard>
      )}
    </View>
  );

  return (
    <Page fill title="Defects" width={isDesk ? '100%' : undefined} onBack={navigation.goBack}>
      <View style={isDesk ? styles.toolbar : styles.controls}>
        <SearchBox
          label="Search by site or words"
          value={search}
          onChange={setSearch}
          style={isDesk && styles.search}
        />
        <Row wrap role="radiogroup" aria-label="Show" style={styles.views}>
          {Object.entries(VIEWS).map(([key, { name }]) => (
            <Chip
              key={key}
              role="radio"
              title={`${name} (${formatCount(lists[key].length)})`}
              selected={key === view}
              onPress={() => setView(key)}
            />
          ))}
        </Row>
      </View>
      {isDesk && view !== 'noAccess' ? (
        <DefectTable key={view} defects={rows} areOpen={view === 'open'} empty={empty} onCloseDefect={setClosing} />
      ) : (
        <List key={view} data={rows} keyExtractor={({ id }) => id} renderItem={renderRow} ListEmptyComponent={empty} />
      )}
      {closing && <CloseDefectDialog defect={closing} onClose={() => setClosing(null)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  controls: { ...surfaces.list, paddingBottom: space.tight },
  toolbar: { ...surfaces.row, padding: space.gutter },
  search: { flex: 1, maxWidth: 360 },
  views: { gap: space.tight },
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingVertical: space.tight },
});

export default DefectsScreen;
