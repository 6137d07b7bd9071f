// Testing Library's own clean-up first yields to the event loop. A timer that is due by then, such as
// the one of React Navigation's tab view, would update the mounted app outside of act().
afterEach(() => require('@testing-library/react-native/pure').cleanup());
