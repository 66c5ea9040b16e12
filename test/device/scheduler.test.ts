import { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
import { getAllScheduledNotificationsAsync } from 'expo-notifications/build/getAllScheduledNotificationsAsync';
import { getNotificationChannelAsync } from 'expo-notifications/build/getNotificationChannelAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import * as emitter from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationCategoryAsync } from 'expo-notifications/build/setNotificationCategoryAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import { createScheduler } from '../../device/scheduler';

jest.mock('expo-notifications/build/cancelScheduledNotificationAsync');
jest.mock('expo-notifications/build/getAllScheduledNotificationsAsync');
jest.mock('expo-notifications/build/getNotificationChannelAsync');
jest.mock('expo-notifications/build/NotificationPermissions');
jest.mock('expo-notifications/build/NotificationsEmitter');
jest.mock('expo-notifications/build/NotificationsHandler');
jest.mock('expo-notifications/build/scheduleNotificationAsync');
jest.mock('expo-notifications/build/setNotificationCategoryAsync');
jest.mock('expo-notifications/build/setNotificationChannelAsync');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const subject = { itemId: 'item', dueDate: '2099-07-01', wall: 1, revision: 'r' };
const notice = {
  id: 'item:2099-07-01:7',
  title: 'Laptop',
  body: 'Soon',
  fireAt: Date.UTC(2099, 5, 24),
  subject,
};
const lastRequest = () => scheduleNotificationAsync.mock.lastCall[0];
let scheduler;

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  getPermissionsAsync.mockResolvedValue(GRANTED);
  scheduler = createScheduler(jest.fn());
});

test('a reminder becomes a date trigger on the channel, and reads back whole', async () => {
  expect(await scheduler.schedule(notice)).toBe('scheduled');
  expect(lastRequest()).toMatchObject({
    identifier: notice.id,
    content: { sound: true, categoryIdentifier: 'item' },
  });
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');
  expect(parseTrigger(lastRequest().trigger)).toEqual({
    type: 'date',
    timestamp: notice.fireAt,
    channelId: 'reminders',
  });
  getAllScheduledNotificationsAsync.mockResolvedValue([lastRequest()]);
  expect(await scheduler.listPending()).toEqual([notice]);
});

test.each([
  ['allowed', GRANTED, AndroidImportance.HIGH, 'granted'],
  ['never asked, on Android 13', { status: 'denied', granted: false, canAskAgain: true }, null, 'askable'],
  ['never asked, on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, null, 'askable'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, null, 'denied'],
  ['granted, then switched off', { ...GRANTED, status: 'denied' }, null, 'denied'],
  ['allowed with the channel blocked', GRANTED, AndroidImportance.NONE, 'channelOff'],
])('permission %s', async (_, answer, importance, expected) => {
  getPermissionsAsync.mockResolvedValue(answer);
  getNotificationChannelAsync.mockResolvedValue({ importance });
  expect(await scheduler.permissionStatus()).toBe(expected);
  expect(await scheduler.schedule(notice)).toBe(expected === 'granted' ? 'scheduled' : 'denied');
  await scheduler.requestPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(expected === 'askable' ? 1 : 0);
});

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s, a time that has just passed is shown at once', async (system, cancellations) => {
  jest.replaceProperty(Platform, 'OS', system);
  await scheduler.schedule({ ...notice, fireAt: Date.now() - 1 });
  expect(lastRequest().trigger).toEqual({ channelId: 'reminders' });
  expect(cancelScheduledNotificationAsync).toHaveBeenCalledTimes(cancellations);
});

test('the channel pops up, the buttons open the app, and reminders show in the foreground', async () => {
  await scheduler.setLabels({ channel: 'Reminders', renew: 'Renew', snooze: 'Later' });
  expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
  expect(setNotificationCategoryAsync).toHaveBeenCalledWith('item', [
    { identifier: 'renew', buttonTitle: 'Renew', options: { opensAppToForeground: true } },
    { identifier: 'snooze', buttonTitle: 'Later', options: { opensAppToForeground: true } },
  ]);
  expect(await setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('the tap that started the app is reported once, and cleared', async () => {
  await scheduler.schedule(notice);
  const response = { actionIdentifier: 'renew', notification: { date: 5, request: lastRequest() } };
  emitter.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  scheduler.onResponse(listener);
  emitter.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  expect(listener.mock.calls).toEqual([[{ action: 'renew', notice }]]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});
