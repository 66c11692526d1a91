import { mailJourneys } from '../../e2e/journeys/mail';

import { journey } from './phone';

mailJourneys(journey);
