export const UNREACHABLE_RESULT = {
  ok: false,
  failure: { kind: 'unreachable' },
};

/** Replaces the next call of a transport method; `interceptor` receives a function that sends it. */
function interceptNextRequest(device, methodName, interceptor) {
  const { transport } = device.app;
  const sendRequest = Object.getPrototypeOf(transport)[methodName].bind(transport);
  jest
    .spyOn(transport, methodName)
    .mockImplementationOnce((...parameters) => interceptor(() => sendRequest(...parameters)));
}

export function dropNextRequest(device, methodName = 'syncChanges') {
  interceptNextRequest(device, methodName, async () => UNREACHABLE_RESULT);
}

export function dropNextResponse(device, methodName = 'syncChanges') {
  interceptNextRequest(device, methodName, async (sendRequest) => {
    await sendRequest();
    return UNREACHABLE_RESULT;
  });
}

export function runBeforeNextRequest(device, methodName, operation) {
  interceptNextRequest(device, methodName, async (sendRequest) => {
    await operation();
    return sendRequest();
  });
}

/** Runs `operation` after the server has handled the next request and before the device knows. */
export function runDuringNextRequest(device, methodName, operation) {
  interceptNextRequest(device, methodName, async (sendRequest) => {
    const result = await sendRequest();
    await operation();
    return result;
  });
}
