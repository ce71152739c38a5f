import { useState } from 'react';
import Chooser from '../../components/Chooser';
import { useMapLayers } from '../../hooks/useMapLayers';
import { MapTool } from './MapTools';

/** Chooses what lies under the sites. It is hidden while there is no choice. */
const LayerSwitch = ({ style }) => {
  const { layers, layer, choose } = useMapLayers();
  const [isOpen, setOpen] = useState(false);
  if (layers.length < 2) return null;
  return (
    <>
      <MapTool title="Map layer" icon="layers-outline" style={style} onPress={() => setOpen(true)} />
      {isOpen && (
        <Chooser
          title="Show under the sites"
          options={layers.map(({ id, name, credit }) => ({ value: id, title: name, detail: credit }))}
          value={layer.id}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default LayerSwitch;
