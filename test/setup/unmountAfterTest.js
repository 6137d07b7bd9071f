const { cleanupAsync } = require('@testing-library/react-native/pure');

// Testing Library's own hook first yields to the event loop. A timer that is due by then, such as
// the one of React Navigation's tab view, would update the mounted app outside of act().
afterEach(() => cleanupAsync());
