/** Fetches a route's file before the router asks for it. */
export const routeFiles = require.context(
  '../../../app',
  true,
  /\.tsx$/,
  'lazy',
);
