import { managementJourneys } from '../journeys/management';

import { journey } from './journey';

managementJourneys(journey);
