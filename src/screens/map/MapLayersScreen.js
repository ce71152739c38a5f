import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useChoices } from '../../hooks/useLocal';
import { useMapLayers } from '../../hooks/useMapLayers';
import MapLayerDialog from './MapLayerDialog';

const NEW_LAYER = { name: '', url: '', credit: '' };

const hostOf = (url) => url.split('/')[2];

const MapLayersScreen = ({ navigation }) => {
  const added = useChoices('mapLayers');
  const streets = useMapLayers().layers.find((layer) => layer.streets);
  const [editing, setEditing] = useState(null);
  return (
    <Page title="Map layers" onBack={navigation.goBack}>
      <Card title="Streets in the browser">
        <Text kind="secondary">
          {streets
            ? `This server has a map file, ${streets.credit}. Each browser keeps the streets that it has shown and those round its user’s open tasks, so they are there with no signal.`
            : 'The browser app draws streets from a map file on your own server, and keeps them for use with no signal. Whoever runs the server cuts a PMTiles file for your area and names it in MAP_FILE, as the server manual explains. The phone app has Apple’s or Google’s streets already.'}
        </Text>
      </Card>
      <Card title="Tile addresses">
        <Text kind="secondary">
          Add tiles that your organisation is allowed to use, such as its own streets or aerial pictures. Everyone gets
          them in the map’s layer switch. Their devices call the address directly, so it needs a connection, and every
          member can read a key that is part of it.
        </Text>
        {added.map((layer) => (
          <MenuRow
            key={layer.id}
            title={layer.name}
            detail={hostOf(layer.url)}
            icon="layers-outline"
            onPress={() => setEditing(layer)}
          />
        ))}
        <Button title="Add a tile address" icon="add" onPress={() => setEditing(NEW_LAYER)} />
      </Card>
      {editing && <MapLayerDialog layer={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
};

export default MapLayersScreen;
