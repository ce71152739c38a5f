import { isOpenDefect, SEVERITY_LABELS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useRecord, useZone } from '../../hooks/useLocal';
import { colours, space, surfaces } from '../../theme';
import { formatWhen } from '../../utils/format';
import PendingBadge from '../shared/PendingBadge';

export const SEVERITY_COLOURS = { minor: colours.pending, major: colours.warning, dangerous: colours.danger };

export const colourOfDefect = (defect) =>
  isOpenDefect(defect) ? SEVERITY_COLOURS[defect.severity] : colours.completed;

export const DefectBadges = ({ defect }) => (
  <Row wrap style={styles.badges}>
    <Icon name="warning" size={18} colour={SEVERITY_COLOURS[defect.severity]} />
    <Badge title={`${SEVERITY_LABELS[defect.severity]} defect`} colour={SEVERITY_COLOURS[defect.severity]} />
    {!isOpenDefect(defect) && <Badge title="Closed" colour={colours.completed} />}
    {isOpenDefect(defect) && defect.fixTaskId && <Badge title="Has a task" colour={colours.active} />}
    <PendingBadge id={defect.id} />
  </Row>
);

/** A defect that opens its own screen, `withSite` where that is not plain. Children go below it. */
const DefectCard = ({ defect, withSite, children }) => {
  const navigation = useNavigation();
  const site = useRecord('locations', defect.locationId);
  const reporter = useAuthorName(defect.createdBy);
  return (
    <Card stripe={colourOfDefect(defect)}>
      <Touch
        label={`${SEVERITY_LABELS[defect.severity]} defect: ${defect.text}`}
        style={surfaces.row}
        onPress={() => navigation.navigate('DefectDetail', { id: defect.id })}
      >
        <View style={styles.words}>
          <DefectBadges defect={defect} />
          <Text kind="strong" numberOfLines={4}>
            {defect.text}
          </Text>
          {withSite && site && <Text kind="secondary">{site.deleted ? `${site.name} (deleted)` : site.name}</Text>}
          <Text kind="caption">{`${reporter} · ${formatWhen(defect.createdAt, useZone())}`}</Text>
        </View>
        <Icon name="chevron-forward" size={16} colour={colours.meta} />
      </Touch>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ badges: { gap: space.tight }, words: { flex: 1, gap: space.tight } });

export default DefectCard;
