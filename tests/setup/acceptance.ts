// Responses of a real server arrive at any time, so their updates cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
