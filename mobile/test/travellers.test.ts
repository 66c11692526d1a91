import { travellerJourneys } from '../../e2e/journeys/travellers';

import { journey } from './phone';

travellerJourneys(journey);
