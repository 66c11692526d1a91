import { lostAnswerJourneys } from '../../e2e/journeys/lostAnswers';

import { journey } from './phone';

lostAnswerJourneys(journey);
