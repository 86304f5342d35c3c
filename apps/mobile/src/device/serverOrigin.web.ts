/** The API serves the web app, so both share one origin. */
export const serverOrigin = window.location.origin;
