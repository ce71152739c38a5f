import { useState } from 'react';
import Button from '../Button';
import Chip from '../Chip';
import Dialog from '../Dialog';
import Row from '../Row';

/** A button that lets a table's optional `columns` be added and taken away. */
const ColumnChooser = ({ columns, addedKeys, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  if (!columns.length) return null;
  const chipOf = ({ key, title }) => {
    const isAdded = addedKeys.includes(key);
    const toggle = () => onChange(isAdded ? addedKeys.filter((other) => other !== key) : [...addedKeys, key]);
    return <Chip key={key} title={title} icon={isAdded ? 'checkmark' : 'add'} selected={isAdded} onPress={toggle} />;
  };
  return (
    <>
      <Button title="Columns" icon="options-outline" iconOnly look="secondary" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="More columns" onClose={() => setOpen(false)}>
          <Row wrap>{columns.map(chipOf)}</Row>
        </Dialog>
      )}
    </>
  );
};

export default ColumnChooser;
