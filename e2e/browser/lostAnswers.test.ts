import { lostAnswerJourneys } from '../journeys/lostAnswers';

import { journey } from './journey';

lostAnswerJourneys(journey);
