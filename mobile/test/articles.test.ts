import { articleJourneys } from '../../e2e/journeys/articles';

import { journey } from './phone';

articleJourneys(journey);
