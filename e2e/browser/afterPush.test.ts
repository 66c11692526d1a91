import { afterPushJourneys } from '../journeys/afterPush';

import { journey } from './journey';

afterPushJourneys(journey);
