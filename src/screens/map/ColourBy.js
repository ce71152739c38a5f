import { useState } from 'react';
import Chooser from '../../components/Chooser';
import { useProgrammes } from '../../hooks/useProgrammes';
import { useSiteFilters } from '../../stores/site-filters.store';
import { MapTool } from './MapTools';

const OPTIONS = [
  { value: 'status', title: 'Task status', detail: 'Pending, active or no open tasks' },
  { value: 'compliance', title: 'Compliance', detail: 'In the programme you filter by, or else the worst in any' },
];

/** A map tool, lit while the pins show compliance. It is hidden until there is a programme. */
const ColourBy = () => {
  const value = useSiteFilters(({ colourBy }) => colourBy);
  const [isOpen, setOpen] = useState(false);
  if (!useProgrammes().length) return null;
  return (
    <>
      <MapTool
        title="Colour by"
        icon="color-palette-outline"
        isOn={value === 'compliance'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Chooser
          title="Colour by"
          options={OPTIONS}
          value={value}
          onChoose={(colourBy) => useSiteFilters.setState({ colourBy })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ColourBy;
