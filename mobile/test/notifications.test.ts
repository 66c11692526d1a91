import { notificationJourneys } from '../../e2e/journeys/notifications';

import { journey } from './phone';

notificationJourneys(journey);
