import Card from '../../components/Card';
import { usePhotos } from '../../hooks/useEvidence';
import { useCan } from '../../hooks/useLocal';
import Photos from './Photos';

const SitePhotos = ({ site }) => {
  const { photos } = usePhotos('locationId', site.id);
  const mayAdd = useCan('location.edit') && !site.deleted;
  return mayAdd || photos.length ? (
    <Card title="Photos">
      <Photos target={{ locationId: site.id }} name="the site" mayAdd={mayAdd} />
    </Card>
  ) : null;
};

export default SitePhotos;
