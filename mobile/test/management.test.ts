import { managementJourneys } from '../../e2e/journeys/management';

import { journey } from './phone';

managementJourneys(journey);
