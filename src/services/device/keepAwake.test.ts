import { createKeepAwakeService } from './keepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('lets the screen sleep once the request is released', () => {
  const releaseScreen = createKeepAwakeService().keepScreenOn();

  releaseScreen();

  expect(mockActiveTags.size).toBe(0);
});

test('keeps the screen on while another request is open', () => {
  const keepAwake = createKeepAwakeService();
  const releaseScreen = keepAwake.keepScreenOn();
  keepAwake.keepScreenOn();

  releaseScreen();

  expect(mockActiveTags.size).toBe(1);
});
