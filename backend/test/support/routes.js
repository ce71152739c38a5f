/** The request line of each route that an Express router serves. */
export const routesOf = ({ stack }) =>
  stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? routesOf(handle) : [];
  });
