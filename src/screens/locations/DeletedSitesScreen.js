import { foldForSearch } from '@field-service/rules';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useLocal, useReady } from '../../hooks/useLocal';
import { wordsOf } from '../../utils/filters';
import { byName } from '../../utils/format';
import { detailOf } from '../../utils/sites/site-search';
import Unavailable from '../shared/Unavailable';
import CardList from './CardList';
import RestoreButton from './RestoreButton';

const DeletedSitesScreen = ({ navigation }) => {
  const sites = useLocal(['deletedSites'], ['locations'], (records) =>
    records.where('locations', 'deleted', true).sort(byName),
  );
  const texts = useMemo(() => sites.map((site) => foldForSearch(`${site.name} ${detailOf(site)}`)), [sites]);
  const ready = useReady();
  const [search, setSearch] = useState('');
  const page = { title: 'Deleted sites', onBack: navigation.goBack };
  if (!ready) return <Unavailable {...page} />;

  const words = wordsOf(search);
  const cardOf = (item) => (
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
      <CardList
        records={sites.filter((_, index) => words.every((word) => texts[index].includes(word)))}
        cardOf={cardOf}
        header={sites.length ? <SearchBox label="Search deleted sites" value={search} onChange={setSearch} /> : null}
        empty={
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
