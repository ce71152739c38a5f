import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useFilledFields } from '../../hooks/useSiteFields';
import { colours, radii, space, tint } from '../../theme';

/** What must be known before going in: the site's fields that are marked as warnings. Renders nothing without any. */
const SiteWarnings = ({ site }) => {
  const warnings = useFilledFields(site).filter(({ warning }) => warning);
  if (!warnings.length) return null;
  return (
    <View role="alert" style={styles.box}>
      <Icon name="warning" size={24} colour={colours.warning} />
      <View style={styles.lines}>
        {warnings.map(({ id, label, text }) => (
          <View key={id}>
            <Text kind="label" colour={colours.warning}>
              {label}
            </Text>
            <Text kind="strong" selectable>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: space.gap,
    padding: space.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.warning,
    backgroundColor: tint(colours.warning),
  },
  lines: { flex: 1, gap: space.gap },
});

export default SiteWarnings;
