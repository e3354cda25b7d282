const { warn } = console;

/** The message of each failure that the query cache has logged in this test. Other warnings are still printed. */
export const queryLog = [];

console.warn = (message, ...values) =>
  /^Query \w+ failed/.test(message) ? queryLog.push(message) : warn(message, ...values);

beforeEach(() => {
  queryLog.length = 0;
});
