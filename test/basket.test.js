import { keepBasket } from '../src/services/basket';
import { addStops, useBasket } from '../src/stores/basket.store';
import { useSession } from '../src/stores/session.store';

const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

const enterAs = async (userId) => {
  await settle();
  useBasket.setState(useBasket.getInitialState(), true);
  useSession.setState({ member: null });
  useSession.setState({ member: { workspaceId: 'grid', userId } });
  await settle();
  return useBasket.getState();
};

test('each user gets their own basket back, with its progress, even once emptied', async () => {
  keepBasket();
  await enterAs('first');
  addStops(['a', 'b']);
  useBasket.setState({ progress: { routeKey: 'a,b', opened: 1 } });
  expect((await enterAs('second')).stopIds).toEqual([]);
  expect(await enterAs('first')).toMatchObject({ stopIds: ['a', 'b'], progress: { opened: 1 } });
  useBasket.setState({ stopIds: [] });
  expect((await enterAs('first')).stopIds).toEqual([]);
});
