let consoleErrorSpy;

afterEach(() => consoleErrorSpy?.mockRestore());

/** Silences console.error until the end of the current test, which provokes a logged error. */
export function silenceConsoleErrors() {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
}
