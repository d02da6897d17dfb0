export { createErrorResponse, simulateTimeout } from './fakeServer';
export { renderApp, renderScreen, TEST_USER } from './render';
