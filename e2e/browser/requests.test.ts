import { requestJourneys } from '../journeys/requests';

import { journey } from './journey';

requestJourneys(journey);
