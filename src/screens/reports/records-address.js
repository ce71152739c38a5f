// The list behind a figure keeps its whole filter in its address, so that it can be reloaded or sent to someone.

const [ALL, NOBODY] = ['all', 'unassigned'];

/** The parameters of the ReportRecords screen. A `userId` of null means the unassigned tasks. */
export const paramsOf = (figure, { from, to, regionId = ALL, userId = ALL, locationId = ALL }) => ({
  figure,
  from,
  to,
  region: regionId,
  user: userId ?? NOBODY,
  site: locationId,
});

const idOf = (word) => (word === ALL || word === NOBODY ? undefined : word);

export const filterOf = ({ from, to, region, user, site }) => ({
  from,
  to,
  regionId: idOf(region),
  userId: idOf(user),
  locationId: idOf(site),
  unassigned: user === NOBODY || undefined,
});
