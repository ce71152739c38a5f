import { useMutation } from '@tanstack/react-query';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { colours } from '../../theme';
import Refused from './Refused';

/** Says what a missing permission costs, and offers to `ask` for it. */
const PermissionBanner = ({ effect, action, ask }) => {
  const { mutate, isSuccess, isError } = useMutation({ mutationFn: () => ask() });
  return (
    <>
      <Notice colour={colours.warning}>{effect}</Notice>
      <Button title={action} onPress={() => mutate()} />
      {(isSuccess || isError) && <Refused />}
    </>
  );
};

export default PermissionBanner;
