import { describeAcceptanceChecks } from '../testing/acceptance';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

describeAcceptanceChecks(app, {
  async offline(actions) {
    await app.context.setOffline(true);
    await actions();
    await app.context.setOffline(false);
  },
});
