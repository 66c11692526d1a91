import { requestJourneys } from '../../e2e/journeys/requests';

import { journey } from './phone';

requestJourneys(journey);
