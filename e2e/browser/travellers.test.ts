import { travellerJourneys } from '../journeys/travellers';
import { memberOnPhone, tapThrough } from '../stage';

import { journey } from './journey';

travellerJourneys(journey);

journey(
  "the browser's Back, Forward and reload keep their place",
  async (stage) => {
    const event = await stage.publish();
    const { app } = await memberOnPhone(stage);
    const { page } = app;
    await tapThrough(
      app,
      'Eventos',
      /Fórum das Assembleias/,
      'Reservar hospedagem'
    );
    await app.see('Check-in');
    for (const [step, words] of [
      ['goBack', 'Inscrever-se'],
      ['goBack', 'Abertos'],
      ['goForward', 'Inscrever-se'],
      ['reload', 'Inscrever-se'],
    ]) {
      await page[step]();
      await app.see(words);
    }
    expect(page.url()).toBe(`${stage.url}/app/eventos/${event.id}`);
    await page.goBack();
    await app.see('Abertos');
  }
);
