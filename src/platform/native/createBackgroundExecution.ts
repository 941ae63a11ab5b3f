import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';

import { i18n } from '../../i18n';
import { COLORS } from '../../shared/theme/colors';
import type { BackgroundExecution } from '../backgroundExecution';

/** The own-ship service's location watch keeps the process running, so nothing is left to start. */
const iosExecution: BackgroundExecution = {
  requiresLocation: true,
  async startExecution() {},
  async stopExecution() {},
};

/** JavaScript timers run in the background only while a headless task is unfinished. */
function runUntilStopped(): Promise<void> {
  return new Promise(() => {});
}

/** The service runs without this permission, but its notification is hidden until posted again. */
async function requestNotificationPermission() {
  const { status } = await requestNotifications();
  if (status === 'granted' && BackgroundActions.isRunning()) {
    await BackgroundActions.updateNotification({});
  }
}

const androidExecution: BackgroundExecution = {
  requiresLocation: false,
  async startExecution(hasLocation) {
    await BackgroundActions.start(runUntilStopped, {
      taskName: 'TrafficAlerts',
      taskTitle: i18n.t('background.notification.title'),
      taskDesc: i18n.t('background.notification.message'),
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: COLORS.day.primary,
      // The `location` type without the permission terminates the app.
      foregroundServiceType: hasLocation
        ? ['connectedDevice', 'location']
        : ['connectedDevice'],
    });
    // After the start, because the prompt pauses the activity.
    requestNotificationPermission().catch(console.error);
  },
  stopExecution: () => BackgroundActions.stop(),
};

export function createBackgroundExecution(): BackgroundExecution {
  return Platform.OS === 'android' ? androidExecution : iosExecution;
}
