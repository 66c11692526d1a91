import { planningJourneys } from '../journeys/planning';
import { HOME_ZONE } from '../stage';

import { journeyIn } from './journey';

describe.each([HOME_ZONE, 'America/Rio_Branco', 'Europe/Lisbon'])(
  'in %s',
  (zone) => planningJourneys(journeyIn(zone))
);
