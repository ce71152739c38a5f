import { act, screen } from '@testing-library/react-native';
import { addStops } from '../../src/stores/basket.store';
import { newAdmin, newMember, openAppAs, tap } from './app';
import { DEPOT } from './phone';

const addSites = async (admin, offsets) => {
  const sites = [];
  for (const offset of offsets) {
    const site = { name: `Mast ${offset}`, lat: DEPOT.lat + offset / 100, lng: DEPOT.lng + (offset % 2) / 200 };
    sites.push(await admin.api('post', '/locations', site));
  }
  return sites;
};

/** Opens the Route tab with a stop at each of these hundredths of a degree north of the depot. */
export const openRoute = async (offsets, role) => {
  const admin = await newAdmin();
  const sites = await addSites(admin, offsets);
  await openAppAs(role ? await newMember(admin, role) : admin);
  await tap('Route tab');
  await screen.findByText('No stops yet');
  act(() => void addStops(sites.slice(0, 25).map(({ id }) => id)));
  await screen.findByLabelText(`Stop 1: ${sites[0].name}`);
  return { admin, sites };
};
