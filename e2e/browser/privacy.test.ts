import { privacyJourneys } from '../journeys/privacy';

import { journey } from './journey';

privacyJourneys(journey);
