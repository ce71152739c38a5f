import { counted } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useCan } from '../../hooks/useLocal';
import { shareSites } from '../../services/api/imports';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';

const FORMATS = [
  { format: 'xlsx', title: 'Excel', icon: 'grid-outline' },
  { format: 'csv', title: 'CSV', icon: 'document-text-outline' },
  { format: 'geojson', title: 'GeoJSON', icon: 'map-outline' },
];

/** Exports all sites, or with `getIds` those that the filters leave. `count` is how many that is. */
const ExportSitesDialog = ({ getIds, count, onClose }) => {
  const reachable = useRecords((state) => state.reachable);
  const sharing = useMutation({ mutationFn: (format) => shareSites(format, getIds?.()), onSuccess: onClose });
  return (
    <Dialog title={`Export ${counted(count, getIds ? 'filtered site' : 'site')}`} onClose={onClose}>
      <Text kind="secondary">The file has every field of each site. You can edit it and import it again.</Text>
      <Notice colour={colours.warning}>{!reachable && !sharing.error && 'Exporting needs a connection.'}</Notice>
      <Notice>{sharing.error?.message}</Notice>
      {FORMATS.map(({ format, ...button }) => (
        <Button
          key={format}
          {...button}
          look="secondary"
          busy={sharing.isPending && sharing.variables === format}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate(format)}
        />
      ))}
    </Dialog>
  );
};

const ExportSitesButton = (sites) => {
  const [isOpen, setOpen] = useState(false);
  if (!useCan('report.export') || !sites.count) return null;
  return (
    <>
      <Button title="Export sites" icon="download-outline" iconOnly look="secondary" onPress={() => setOpen(true)} />
      {isOpen && <ExportSitesDialog {...sites} onClose={() => setOpen(false)} />}
    </>
  );
};

export default ExportSitesButton;
