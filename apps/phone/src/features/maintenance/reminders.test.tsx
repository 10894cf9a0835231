import { caravanFromTemplate, caravanTemplates } from '@caravan/rules';
import notifee from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { renderScreen, signedInStore } from '../../../test/render';
import { deleteRecord, saveRecord, updateRecord } from '@/store/records';
import { sessionEnded } from '@/store/sessionSlice';
import { MaintenanceScreen } from './screens/MaintenanceScreen';
import { useReminders } from './hooks/useReminders';

function Shell() {
  useReminders();
  return <MaintenanceScreen />;
}

// The device's pending notifications. What goes in passes notifee's own validators.
const pending = new Map();
const pendingTimes = () => [...pending.values()].map(({ timestamp }) => new Date(timestamp));
const expectTimes = (...times) => waitFor(() => expect(pendingTimes()).toEqual(times));
const permit = (authorizationStatus) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

function moveApp(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

let store, caravanId, taskId;
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12), advanceTimers: true });
  pending.clear();
  permit(1);
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
    pending.set(notification.id, {
      ...validateNotification(notification),
      ...validateTrigger(trigger),
    });
  });
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...pending.keys()]);
  notifee.cancelTriggerNotifications.mockImplementation(async (ids) =>
    ids.forEach((id) => pending.delete(id)),
  );
  notifee.cancelAllNotifications.mockImplementation(async () => pending.clear());

  store = await signedInStore();
  caravanId = saveRecord('caravan', {
    ...caravanFromTemplate(caravanTemplates[0]),
    name: 'Family van',
    carMaxTongueKg: 75,
  });
  taskId = saveRecord('maintenanceTask', {
    caravanId,
    name: 'Gas test',
    intervalMonths: 12,
    lastDoneAt: '2026-04-01',
  });
});

const firstTimes = [new Date(2027, 2, 25, 9), new Date(2027, 3, 1, 9)];

test.each(['android', 'ios'])('on %s, a launch schedules both reminders', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  renderScreen(Shell, { store });
  await expectTimes(...firstTimes);
  expect(pending.get(`${taskId}:dueDay`)).toMatchObject({
    title: 'Due today: Gas test',
    body: expect.stringContaining('Family van'),
  });
  expect(screen.queryByText(/Reminders are off/)).toBeNull();
});

test('reminders follow an edit, a service and the deletion of the caravan', async () => {
  renderScreen(Shell, { store });
  await expectTimes(...firstTimes);
  act(() => updateRecord('maintenanceTask', taskId, { intervalMonths: 10 }));
  await expectTimes(new Date(2027, 0, 25, 9), new Date(2027, 1, 1, 9));
  act(() => void saveRecord('serviceRecord', { taskId, doneAt: '2027-01-10' }));
  await expectTimes(new Date(2027, 10, 3, 9), new Date(2027, 10, 10, 9));
  act(() => deleteRecord('caravan', caravanId));
  await expectTimes();
});

test('a return to the app refills the 48 places', async () => {
  for (let intervalMonths = 13; intervalMonths < 52; intervalMonths++)
    saveRecord('maintenanceTask', {
      caravanId,
      name: `Task ${intervalMonths}`,
      intervalMonths,
      lastDoneAt: '2026-04-01',
    });
  renderScreen(Shell, { store });
  await waitFor(() => expect(pending.size).toBe(48));
  moveApp('background');
  jest.setSystemTime(new Date(2027, 3, 2));
  moveApp('active');
  await waitFor(() => expect(pendingTimes()).toContainEqual(new Date(2029, 3, 1, 9)));
  expect(pending.size).toBe(48);
});

test('signing out in the middle of a rebuild leaves no reminder', async () => {
  renderScreen(Shell, { store });
  await expectTimes(...firstTimes);
  act(() => updateRecord('maintenanceTask', taskId, { intervalMonths: 10 }));
  act(() => void store.dispatch(sessionEnded()));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(pendingTimes()).toEqual([]);
});

test('with notifications denied the banner leads to the settings, and goes once they are allowed', async () => {
  permit(0);
  renderScreen(Shell, { store });
  fireEvent.press(await screen.findByText('Turn on'));
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByText('OK')).toBeTruthy();
  expect(pendingTimes()).toEqual([]);

  moveApp('background');
  permit(1);
  moveApp('active');
  await expectTimes(...firstTimes);
  expect(screen.queryByText(/Reminders are off/)).toBeNull();
});

test('a failure to schedule is shown', async () => {
  notifee.createTriggerNotification.mockRejectedValue(new Error('no space'));
  renderScreen(Shell, { store });
  await waitFor(() => expect(store.getState().notice).toMatch(/could not be set/));
});
