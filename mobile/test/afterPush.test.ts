import { afterPushJourneys } from '../../e2e/journeys/afterPush';

import { journey } from './phone';

afterPushJourneys(journey);
