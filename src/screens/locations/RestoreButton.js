import Button from '../../components/Button';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';

const RestoreButton = ({ site }) => {
  const { run, isPending } = useOperation();
  const restore = async () => {
    if (await run('location.restore', { id: site.id })) tell(`${site.name} restored`);
  };
  return <Button title="Restore" label={`Restore ${site.name}`} look="secondary" busy={isPending} onPress={restore} />;
};

export default RestoreButton;
