// Every route of the API, by resource. The server's handlers and the app's
// calls both take their types from here.
export * from './accounts';
export * from './agenda';
export * from './events';
export * from './lodging';
export * from './news';
export * from './notices';
export * from './queue';
export * from './service';
export * from './support';
