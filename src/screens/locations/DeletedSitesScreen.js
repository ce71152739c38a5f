import { fold } from '@field-service/rules';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useCan, useLocal, useReady } from '../../hooks/useLocal';
import { surfaces } from '../../theme';
import { byName } from '../../utils/format';
import { detailOf } from '../../utils/sites/site-search';
import Unavailable, { NOT_ALLOWED } from '../shared/Unavailable';
import RestoreButton from './RestoreButton';

const DeletedSitesScreen = ({ navigation }) => {
  const sites = useLocal(['deletedSites'], ['locations'], (records) =>
    records.where('locations', 'deleted', true).sort(byName),
  );
  const mayRestore = useCan('location.delete');
  const ready = useReady();
  const [search, setSearch] = useState('');
  const page = { title: 'Deleted sites', onBack: navigation.goBack };
  if (!mayRestore || !ready) return <Unavailable {...page} reason={NOT_ALLOWED} />;

  const wanted = fold(search.trim());
  const renderItem = ({ item }) => (
    <Card>
      <Row>
        <Touch
          label={item.name}
          style={styles.words}
          onPress={() => navigation.navigate('LocationDetail', { id: item.id })}
        >
          <Text kind="strong">{item.name}</Text>
          {detailOf(item) ? <Text kind="secondary">{detailOf(item)}</Text> : null}
        </Touch>
        <RestoreButton site={item} />
      </Row>
    </Card>
  );

  return (
    <Page {...page} fill>
      <FlatList
        data={sites.filter((site) => fold(`${site.name} ${detailOf(site)}`).includes(wanted))}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={surfaces.list}
        ListHeaderComponent={
          sites.length ? <SearchBox label="Search deleted sites" value={search} onChange={setSearch} /> : null
        }
        ListEmptyComponent={
          sites.length ? (
            <Text kind="secondary">Nothing matches.</Text>
          ) : (
            <EmptyState
              icon="trash-outline"
              title="No deleted sites"
              hint="A site that you delete can be restored here."
            />
          )
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center' },
});

export default DeletedSitesScreen;
