import { planningJourneys } from '../../e2e/journeys/planning';

import { journey } from './phone';

planningJourneys(journey);
