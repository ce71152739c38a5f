import { closePersonalState, openPersonalState } from '../src/services/session/personal-state';
import { addStops, useBasket } from '../src/stores/basket.store';

const enterAs = async (userId) => {
  await closePersonalState(true);
  await openPersonalState('https://field.example.com', { workspaceId: 'grid', userId });
  return useBasket.getState();
};

test('each user gets their own basket back, with its progress, even once emptied', async () => {
  await enterAs('first');
  addStops(['a', 'b']);
  useBasket.setState({ progress: { routeKey: 'a,b', opened: 1 } });
  expect((await enterAs('second')).stopIds).toEqual([]);
  expect(await enterAs('first')).toMatchObject({ stopIds: ['a', 'b'], progress: { opened: 1 } });
  useBasket.setState({ stopIds: [] });
  expect((await enterAs('first')).stopIds).toEqual([]);
});
