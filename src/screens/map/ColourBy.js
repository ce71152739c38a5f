import { useState } from 'react';
import Chip from '../../components/Chip';
import Chooser from '../../components/Chooser';
import { useProgrammes } from '../../hooks/useProgrammes';
import { useSiteFilters } from '../../stores/site-filters.store';

const OPTIONS = [
  { value: 'status', title: 'Task status', detail: 'Pending, active or no open tasks' },
  { value: 'compliance', title: 'Compliance', detail: 'In the programme you filter by, or else the worst in any' },
];

/** Hidden until there is a programme. */
const ColourBy = () => {
  const value = useSiteFilters(({ colourBy }) => colourBy);
  const [isOpen, setOpen] = useState(false);
  if (!useProgrammes().length) return null;
  const { title } = OPTIONS.find((option) => option.value === value);
  return (
    <>
      <Chip
        title={`Colour by ${title.toLowerCase()}`}
        icon="color-palette-outline"
        role="button"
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
