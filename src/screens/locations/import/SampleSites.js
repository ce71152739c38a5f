import { View } from 'react-native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';

const SampleSites = ({ sites }) =>
  sites.length > 0 && (
    <Card title="First rows">
      {sites.map(({ row, name, lat, lng, code, type, region, address }) => (
        <View key={row}>
          <Text kind="strong">{name}</Text>
          <Text kind="secondary">
            {[`${lat.toFixed(5)}, ${lng.toFixed(5)}`, code, type, region, address].filter(Boolean).join(' · ')}
          </Text>
        </View>
      ))}
    </Card>
  );

export default SampleSites;
