import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Select from '../../../components/Select';
import Text from '../../../components/Text';

const ENCODINGS = {
  'utf-8': 'UTF-8',
  'utf-16': 'UTF-16',
  cp1252: 'Western European',
  cp1250: 'Central European',
  cp1254: 'Turkish',
  cp1257: 'Baltic',
  cp1253: 'Greek',
  cp1251: 'Cyrillic',
  cp1256: 'Arabic',
  cp1255: 'Hebrew',
  cp1258: 'Vietnamese',
  macintosh: 'Western European (Mac)',
};
const ENCODING_OPTIONS = Object.entries(ENCODINGS).map(([value, title]) => ({ value, title }));

/** The file, with a choice of sheet where it has several, and of encoding where that was a guess. */
const FileCard = ({ name, reading: { sheet, sheets = [], encoding }, choices, onChoose, onReplace }) => (
  <Card>
    <Row>
      <Icon name="document-text" size={28} />
      <Text kind="strong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Button title="Choose another file" icon="folder-open-outline" iconOnly look="secondary" onPress={onReplace} />
    </Row>
    {sheets.length > 1 && (
      <Select
        label="Sheet"
        options={sheets.map((title) => ({ value: title, title }))}
        value={choices.sheet ?? sheet}
        onChange={(value) => onChoose('sheet', value)}
      />
    )}
    {Boolean(choices.encoding || encoding?.startsWith('cp')) && (
      <>
        <Select
          label="Text encoding"
          options={ENCODING_OPTIONS}
          value={choices.encoding ?? encoding}
          onChange={(value) => onChoose('encoding', value)}
        />
        <Text kind="caption">Change this if letters look wrong below.</Text>
      </>
    )}
  </Card>
);

const styles = StyleSheet.create({ name: { flex: 1 } });

export default FileCard;
