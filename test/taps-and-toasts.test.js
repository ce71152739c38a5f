import NetInfo from '@react-native-community/netinfo';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { tell, warn } from '../src/services/platform/toast';
import { useBasket } from '../src/stores/basket.store';
import { newAdmin, openAppAs, send, shows, tap } from './support/app';
import { openRoute } from './support/route';

const touch = (label, pageY, timestamp) => send(label, 'press', { nativeEvent: { pageX: 350, pageY, timestamp } });

test('a second tap on the same spot does nothing, and a quick tap elsewhere counts', async () => {
  const { sites } = await openRoute([1, 2, 3, 4]);
  await touch('Remove Mast 1', 300, 1000);
  await touch('Remove Mast 2', 304, 1200);
  await touch('Remove Mast 3', 400, 1350);
  expect(useBasket.getState().stopIds).toEqual([sites[1].id, sites[3].id]);
  await touch('Remove Mast 4', 400, 2000);
  expect(useBasket.getState().stopIds).toEqual([sites[1].id]);
});

test('news waits its turn without holding up an answer, and a dialog shows a refusal inside itself', async () => {
  await openAppAs(await newAdmin());
  const onPress = jest.fn();
  act(() => {
    ['Reminder', 'First conflict', 'Second conflict'].forEach((text) => tell(text, { onPress }));
    tell('Saved');
  });
  for (const text of ['Reminder', 'First conflict', 'Saved']) await shows(text);
  expect(screen.queryByLabelText('Second conflict')).toBeNull();
  await tap('Reminder', 'First conflict', 'Second conflict');
  expect(onPress).toHaveBeenCalledTimes(3);

  await tap('Settings tab', 'Regions', 'Add region');
  act(() => warn('That name is taken.'));
  const dialog = screen.UNSAFE_getByType(Modal);
  expect(screen.getAllByText('That name is taken.')).toHaveLength(1);
  expect(within(dialog).getByText('That name is taken.')).toBeTruthy();
  expect(dialog.props.supportedOrientations).toContain('landscape');
});

test('the network watcher asks no outside address', async () => {
  await openAppAs(await newAdmin());
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
