import { complianceOn } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { useProgrammes } from '../../hooks/useProgrammes';
import StandingRow from './StandingRow';

/** Where a site stands in each programme that covers it. Renders nothing if none does. */
const SiteCompliance = ({ site }) => {
  const navigation = useNavigation();
  const today = useToday();
  const standings = useLocal(['standingsAtSite', site.id], ['programmeSites'], (records) =>
    records.where('programmeSites', 'locationId', site.id).filter(({ deleted }) => !deleted),
  );
  const rows = useProgrammes()
    .map((programme) => ({ programme, standing: standings.find(({ programmeId }) => programmeId === programme.id) }))
    .filter(({ standing }) => standing);
  if (site.deleted || !rows.length) return null;
  return (
    <Card title="Programmes">
      {rows.map(({ programme, standing }) => (
        <StandingRow
          key={programme.id}
          title={programme.title}
          standing={standing}
          state={complianceOn(today, programme)(standing)}
          onPress={() => navigation.navigate('ProgrammeDetail', { id: programme.id })}
        />
      ))}
    </Card>
  );
};

export default SiteCompliance;
