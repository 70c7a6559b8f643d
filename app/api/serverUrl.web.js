// The server that answers the API also serves the web build.
export const serverUrl = window.location.origin;
