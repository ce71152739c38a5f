import Card from '../../components/Card';
import { useCanAt } from '../../hooks/useAccess';
import { usePhotos } from '../../hooks/useEvidence';
import Photos from './Photos';

const SitePhotos = ({ site }) => {
  const { photos } = usePhotos('locationId', site.id);
  const mayAdd = useCanAt('location.edit', site.id) && !site.deleted;
  return mayAdd || photos.length ? (
    <Card title="Photos">
      <Photos target={{ locationId: site.id }} name="the site" mayAdd={mayAdd} />
    </Card>
  ) : null;
};

export default SitePhotos;
