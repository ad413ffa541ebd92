/** For `jest.mock`: the real module, with calls to some functions recorded. */
export const spied = (module, names) => {
  const actual = jest.requireActual(module);
  const spies = names.map((name) => [name, jest.fn(actual[name])]);
  return {__esModule: true, ...actual, ...Object.fromEntries(spies)};
};
