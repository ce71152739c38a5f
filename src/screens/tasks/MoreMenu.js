import { formatCount } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import MenuRow from '../../components/MenuRow';
import { useMenu } from '../../hooks/useMenu';

const Entry = ({ title, icon, useCount, onPress }) => {
  const count = useCount();
  return <MenuRow title={title} icon={icon} detail={count ? formatCount(count) : undefined} onPress={onPress} />;
};

/** On a phone, opens the screens that stand in a desk's side navigation. */
const MoreMenu = () => {
  const navigation = useNavigation();
  const menu = useMenu();
  const [isOpen, setOpen] = useState(false);
  if (!menu.length) return null;
  const open = (name) => {
    setOpen(false);
    navigation.navigate(name);
  };
  return (
    <>
      <Button title="More" icon="ellipsis-horizontal" iconOnly look="secondary" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Go to" onClose={() => setOpen(false)}>
          {menu.map(({ name, ...entry }) => (
            <Entry key={name} {...entry} onPress={() => open(name)} />
          ))}
        </Dialog>
      )}
    </>
  );
};

export default MoreMenu;
