import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFilledFields } from '../../hooks/useSiteFields';

/** The site's own fields, but for its warnings, which stand apart. Renders nothing without any. */
const SiteFieldValues = ({ site }) => {
  const fields = useFilledFields(site).filter(({ warning }) => !warning);
  if (!fields.length) return null;
  return (
    <Card title="Site details">
      {fields.map(({ id, label, text }) => (
        <Row key={id} style={styles.line}>
          <Text kind="secondary" style={styles.label}>
            {label}
          </Text>
          <Text selectable style={styles.value}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ line: { alignItems: 'baseline' }, label: { flex: 2 }, value: { flex: 3 } });

export default SiteFieldValues;
