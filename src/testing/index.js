export { createErrorResponse, simulateTimeout } from './fakeServer';
export { renderApp, renderScreen } from './render';
export { TEST_USER } from './testStore';
