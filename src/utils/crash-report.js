// The other kinds of breadcrumb quote console output or the labels of what was touched.
const REQUESTS = ['xhr', 'fetch', 'http'];

/** Keeps a request's method, API path and status, and drops every other breadcrumb. */
export const scrubBreadcrumb = ({ category, type, level, timestamp, data }) => {
  if (!REQUESTS.includes(category ?? type)) return null;
  const url = /\/api\/[a-z-]+/.exec(data?.url ?? '')?.[0];
  return { category, type, level, timestamp, data: { method: data?.method, status_code: data?.status_code, url } };
};

export const scrubEvent = (event) => ({
  ...event,
  user: undefined,
  request: undefined,
  extra: undefined,
  breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb).filter(Boolean),
});
