import { installNativeModules } from '../../support/nativeModuleMocks';
import { flushPromises } from '../../support/startTestServices';

function loadExecution(os) {
  const {
    RNBackgroundActions: service,
    RNPermissions: permissions,
    reactNative: { AppRegistry },
  } = installNativeModules(os);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const {
    createBackgroundExecution,
  } = require('../../../src/platform/native/createBackgroundExecution');
  const execution = createBackgroundExecution();
  return { service, permissions, registerTask, execution };
}

test('relies on the location watch on iOS', async () => {
  const { service, execution } = loadExecution('ios');
  await execution.startExecution(true);

  expect(execution.requiresLocation).toBe(true);
  expect(service.start).not.toHaveBeenCalled();
});

test.each([
  [true, ['connectedDevice', 'location']],
  [false, ['connectedDevice']],
])(
  'with hasLocation=%s starts a service of types %j',
  async (hasLocation, types) => {
    const { service, execution } = loadExecution('android');
    await execution.startExecution(hasLocation);

    expect(service.start.mock.lastCall[0]).toMatchObject({
      taskTitle: 'Tallyho is running',
      foregroundServiceType: types,
    });
  },
);

test('keeps the headless task unfinished until the stop', async () => {
  const { service, registerTask, execution } = loadExecution('android');
  await execution.startExecution(true);
  const [, getTask] = registerTask.mock.lastCall;
  const onTaskEnd = jest.fn();
  void getTask()().then(onTaskEnd);
  await flushPromises();
  expect(onTaskEnd).not.toHaveBeenCalled();

  await execution.stopExecution();
  await flushPromises();
  expect(onTaskEnd).toHaveBeenCalled();
  expect(service.stop).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', 1],
  ['denied', 0],
])('keeps running with notifications %s', async (status, expectedPostCount) => {
  const { service, permissions, execution } = loadExecution('android');
  permissions.request.mockResolvedValue(status);
  await execution.startExecution(true);
  await flushPromises();

  expect(service.updateNotification).toHaveBeenCalledTimes(expectedPostCount);
  expect(service.stop).not.toHaveBeenCalled();
});

test('rejects when Android refuses the service', async () => {
  const { service, execution } = loadExecution('android');
  service.start.mockRejectedValue(new Error('Start not allowed'));

  await expect(execution.startExecution(true)).rejects.toThrow('not allowed');
});
