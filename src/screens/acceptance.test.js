import { describeAcceptanceChecks } from '../../testing/acceptance';
import { app } from '../../testing/phoneDriver';

describeAcceptanceChecks(app);
