import type { Tray } from './trayTypes';

const nothing = (): void => undefined;

/** A tray that fails must not stop the inbox, the banner or the badge. */
export const forgiving = (tray: Tray): Tray => ({
  ...tray,
  permission: () => tray.permission().catch(() => 'denied'),
  shown: () => tray.shown().catch(() => []),
  reword: (entry) => tray.reword(entry).catch(nothing),
  dismiss: (id) => tray.dismiss(id).catch(nothing),
  setBadge: (count) => tray.setBadge(count).catch(nothing),
});
