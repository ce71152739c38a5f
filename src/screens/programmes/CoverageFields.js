import { formatCount } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import { useInput } from '../../hooks/useInput';
import { useChoices, useSiteIndex } from '../../hooks/useLocal';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme';
import SiteChooser from '../shared/SiteChooser';
import ManyField from './ManyField';

const STEP = 20;

export const ExcludedField = ({ control }) => {
  const { value: ids, onChange, error } = useInput(control, 'excludedIds');
  const words = useWords();
  const [isAdding, setAdding] = useState(false);
  const [shown, setShown] = useState(STEP);
  return (
    <Labelled label="Excluded sites" error={error}>
      <Row wrap style={styles.chips}>
        {ids.slice(-shown).map((id) => {
          const name = words.name('locations', id) ?? 'Unknown site';
          const include = () => onChange(ids.filter((other) => other !== id));
          return (
            <Chip key={id} title={name} label={`Include ${name} again`} icon="close" role="button" onPress={include} />
          );
        })}
        {ids.length > shown && (
          <Chip
            title={`${formatCount(ids.length - shown)} more`}
            role="button"
            onPress={() => setShown(shown + STEP)}
          />
        )}
        <Chip title="Exclude a site" icon="add" role="button" onPress={() => setAdding(true)} />
      </Row>
      {isAdding && (
        <SiteChooser
          title="Exclude a site"
          except={ids}
          onChoose={({ id }) => onChange([...ids, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </Labelled>
  );
};

/** A type or region that has gone is still offered while it is chosen, so that it can be taken off. */
const optionsOf = (offered, chosen, titleOf) =>
  [...new Set([...offered, ...chosen])].map((value) => ({ value, title: titleOf(value) }));

const CoverageFields = ({ control }) => {
  const [types, regions] = [useInput(control, 'types'), useInput(control, 'regionIds')];
  const words = useWords();
  const typeOptions = optionsOf([...useSiteIndex().types].sort(), types.value, String);
  const regionIds = useChoices('regions').map(({ id }) => id);
  const regionOptions = optionsOf(regionIds, regions.value, (id) => words.name('regions', id) ?? 'Deleted region');
  return (
    <>
      <ManyField label="Site types" all="All types" options={typeOptions} {...types} />
      <ManyField label="Regions" all="All regions" options={regionOptions} {...regions} />
    </>
  );
};

const styles = StyleSheet.create({ chips: { gap: space.tight } });

export default CoverageFields;
