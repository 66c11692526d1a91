import { eventJourneys, fillEventForm } from '../journeys/events';
import { memberOnPhone, seeAll, staffOnPhone, tapThrough } from '../stage';

import { journey } from './journey';

eventJourneys(journey);

journey(
  'the main job: staff publish in one browser, a member registers in another',
  async (stage) => {
    const { app: member } = await memberOnPhone(stage);
    const { app: staff } = await staffOnPhone(stage);
    await fillEventForm(staff, 'Encontro Nacional', '2');
    await staff.fill('Hora de início', '9h30');
    await tapThrough(staff, 'Salvar', 'Salvar e avisar');

    await tapThrough(member, /Novo evento: Encontro Nacional/, 'Inscrever-se');
    await seeAll(member, /09:30 às 17:30/, '1/2 inscritos');
    await member.settled();
    await staff.tap(/Encontro Nacional/);
    await seeAll(staff, '1/2 inscritos', 'Leram: 1');
  }
);
