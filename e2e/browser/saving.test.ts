import { savingJourneys } from '../journeys/saving';

import { journey } from './journey';

savingJourneys(journey);
