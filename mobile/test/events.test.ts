import { eventJourneys } from '../../e2e/journeys/events';

import { journey } from './phone';

eventJourneys(journey);
