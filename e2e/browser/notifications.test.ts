import { notificationJourneys } from '../journeys/notifications';

import { journey } from './journey';

notificationJourneys(journey);

journey(
  'the page names the association, and can be added to the home screen',
  async (stage) => {
    const { page, see } = await stage.phone();
    await see('Associação de Legisladores Estaduais');
    const devtools = await page.context().newCDPSession(page);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    const { name, display, icons } = JSON.parse(data);
    expect([errors, name, display]).toEqual([
      [],
      'Agenda Legislativa',
      'standalone',
    ]);
    const icon = await fetch(stage.url + icons[0].src);
    expect(icon.headers.get('content-type')).toBe('image/png');
  }
);
