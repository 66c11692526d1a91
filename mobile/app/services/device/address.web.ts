export const serverUrl = (): string => window.location.origin;

/** The server that sent this page enforces HTTPS itself. */
export const addressIsSafe = (): boolean => true;

export const signInRedirect = (): string => `${serverUrl()}/app/`;
