import { privacyJourneys } from '../../e2e/journeys/privacy';

import { journey } from './phone';

privacyJourneys(journey);
