import { mailJourneys } from '../journeys/mail';

import { journey } from './journey';

mailJourneys(journey);
