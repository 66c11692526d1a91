import { articleJourneys } from '../journeys/articles';

import { journey } from './journey';

articleJourneys(journey);
