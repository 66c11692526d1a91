import { savingJourneys } from '../../e2e/journeys/saving';

import { journey } from './phone';

savingJourneys(journey);
