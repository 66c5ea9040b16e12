// File by file, because the package's root import bundles an uploader for push tokens.
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync';
import { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { dismissNotificationAsync } from 'expo-notifications/build/dismissNotificationAsync';
import { getAllScheduledNotificationsAsync } from 'expo-notifications/build/getAllScheduledNotificationsAsync';
import { getNotificationChannelAsync } from 'expo-notifications/build/getNotificationChannelAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import {
  type NotificationRequest,
  type NotificationResponse,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationCategoryAsync } from 'expo-notifications/build/setNotificationCategoryAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { Notice, PermissionStatus, ReminderScheduler } from '../services/reminders/scheduler';

const CHANNEL = 'reminders';
const ITEM_CATEGORY = 'item';
const BUTTONS = ['renew', 'snooze'] as const;

const subjectSchema = v.object({
  itemId: v.string(),
  dueDate: v.string(),
  wall: v.number(),
  revision: v.string(),
});

function issue({ id, title, body, fireAt, subject }: Notice, trigger: NotificationTriggerInput) {
  return scheduleNotificationAsync({
    identifier: id,
    // The time goes in `data` because iOS reads a date trigger back as a bare interval.
    content: {
      title,
      body,
      sound: true,
      data: { fireAt, ...subject },
      ...(subject && { categoryIdentifier: ITEM_CATEGORY }),
    },
    trigger,
  });
}

const noticeOf = ({ identifier, content }: NotificationRequest): Notice => ({
  id: identifier,
  title: content.title ?? '',
  body: content.body ?? '',
  fireAt: Number(content.data?.fireAt),
  subject: v.is(subjectSchema, content.data) ? v.parse(subjectSchema, content.data) : null,
});

async function permissionStatus(): Promise<PermissionStatus> {
  // Not `granted`, which stays true on Android 13+ when notifications are switched off for the app.
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'denied';
  if (Platform.OS !== 'android') return 'granted';
  const channel = await getNotificationChannelAsync(CHANNEL);
  return channel?.importance === AndroidImportance.NONE ? 'channelOff' : 'granted';
}

async function present(notice: Notice): Promise<void> {
  await issue(notice, { channelId: CHANNEL });
  // iOS has replaced the pending request by now; Android leaves it in its list.
  if (Platform.OS === 'android') await cancelScheduledNotificationAsync(notice.id);
}

export function createScheduler(logError: (error: unknown) => void): ReminderScheduler {
  const answered = new Set<string>();

  // Without a handler nothing shows while the app is open, and without sound Android shows no pop-up.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
    handleError: (_, error) => logError(error),
  });

  return {
    permissionStatus,
    present,
    cancel: cancelScheduledNotificationAsync,
    cancelAll: cancelAllScheduledNotificationsAsync,
    dismiss: dismissNotificationAsync,
    dismissAll: dismissAllNotificationsAsync,
    listPending: async () => (await getAllScheduledNotificationsAsync()).map(noticeOf),

    async schedule(notice) {
      if ((await permissionStatus()) !== 'granted') return 'denied';
      // Both systems drop a date that slipped into the past while earlier calls were being made.
      if (notice.fireAt <= Date.now()) await present(notice);
      else
        await issue(notice, {
          type: SchedulableTriggerInputTypes.DATE,
          date: notice.fireAt,
          channelId: CHANNEL,
        });
      return 'scheduled';
    },

    async requestPermission() {
      if ((await permissionStatus()) === 'askable') await requestPermissionsAsync();
    },

    async setLabels(labels) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL, {
          name: labels.channel,
          importance: AndroidImportance.HIGH,
        });
      }
      // The buttons open the app, since iOS runs no code for one that has been killed.
      await setNotificationCategoryAsync(
        ITEM_CATEGORY,
        BUTTONS.map((identifier) => ({
          identifier,
          buttonTitle: labels[identifier],
          options: { opensAppToForeground: true },
        })),
      );
    },

    onResponse(listener) {
      const answer = ({ actionIdentifier, notification: { request, date } }: NotificationResponse) => {
        const key = `${request.identifier} ${date}`;
        if (answered.has(key)) return;
        answered.add(key);
        clearLastNotificationResponse();
        listener({
          action: BUTTONS.find((button) => button === actionIdentifier) ?? 'open',
          notice: noticeOf(request),
        });
      };
      const subscription = addNotificationResponseReceivedListener(answer);
      const beforeListening = getLastNotificationResponse();
      if (beforeListening) answer(beforeListening);
      return () => subscription.remove();
    },
  };
}
