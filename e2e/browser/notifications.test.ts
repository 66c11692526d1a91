import { notificationJourneys } from '../journeys/notifications';

import { journey } from './journey';

notificationJourneys(journey);
