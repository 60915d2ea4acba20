import { createFakeAppState } from '../../../test/fakes/fake-system-services';
import { EngineChannel, REQUEST_TIMEOUT_MS, type EngineFrameListener } from './engine-channel';
import { STARTUP_REQUEST_ID, type EngineResponse } from './protocol';

function createStartedChannel() {
  const appState = createFakeAppState();
  const frame = { sendRequest: jest.fn(), destroy: jest.fn() };
  let listener!: EngineFrameListener;
  const channel = new EngineChannel((frameListener) => {
    listener = frameListener;
    return frame;
  }, appState);
  const sendResponse = (response: EngineResponse) => listener.onMessage(JSON.stringify(response));
  sendResponse({ id: STARTUP_REQUEST_ID });
  return { appState, channel, frame, listener, sendResponse };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('EngineChannel', () => {
  it('matches responses to requests by id', async () => {
    const { channel, sendResponse } = createStartedChannel();
    const results = Promise.all([
      channel.callMethod('readPages', 1, 1),
      channel.callMethod('readPages', 2, 1),
    ]);

    sendResponse({ id: 2, result: 'second' });
    sendResponse({ id: 1, result: 'first' });

    expect(await results).toEqual(['first', 'second']);
  });

  it('rejects a pending request when the process exits', async () => {
    const { channel, listener } = createStartedChannel();
    const result = channel.callMethod('openDocument');

    listener.onExit();

    await expect(result).rejects.toMatchObject({ code: 'pdf-engine-crashed' });
  });

  it('destroys the frame after a timeout', async () => {
    const { channel, frame } = createStartedChannel();
    const result = channel.callMethod('openDocument');

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'pdf-engine-timeout' });
    expect(frame.destroy).toHaveBeenCalledTimes(1);
  });

  it('does not count time in the background toward the timeout', async () => {
    const { appState, channel, sendResponse } = createStartedChannel();
    const result = channel.callMethod('openDocument');

    appState.setForeground(false);
    jest.advanceTimersByTime(100 * REQUEST_TIMEOUT_MS);
    appState.setForeground(true);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    sendResponse({ id: 1, result: 'info' });

    expect(await result).toBe('info');
  });

  it('times out after returning to the foreground', async () => {
    const { appState, channel } = createStartedChannel();
    appState.setForeground(false);
    const result = channel.callMethod('openDocument');

    appState.setForeground(true);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'pdf-engine-timeout' });
  });

  it('stays open while it is idle', () => {
    const { channel } = createStartedChannel();

    jest.advanceTimersByTime(100 * REQUEST_TIMEOUT_MS);

    expect(channel.isOpen()).toBe(true);
  });
});
