export type DeviceOperation =
  | `database.${'getMany' | 'setMany' | 'getAllKeys'}`
  | 'secureStore.getItem'
  | `files.${'writeFile' | 'deleteFile' | 'write'}`
  | 'documentPicker.pickFile'
  | 'printer.printToPdf'
  | `sharing.${'shareFile' | 'shareText'}`
  | 'clipboard.copyText'
  | 'linking.openUrl'
  | 'brightness.raiseBrightness'
  | `audio.${'startRecording' | 'playAudio'}`;

export interface FailureInjector {
  /** Makes the next `failureCount` calls of `operation` reject; every call by default. */
  inject(operation: DeviceOperation, failureCount?: number): void;
  clear(): void;
  /** Called by a fake before it performs `operation`. */
  throwIfInjected(operation: DeviceOperation): void;
}

export function createFailureInjector(): FailureInjector {
  const remainingCounts = new Map<DeviceOperation, number>();
  return {
    inject: (operation, failureCount = Infinity) => void remainingCounts.set(operation, failureCount),
    clear: () => remainingCounts.clear(),
    throwIfInjected(operation) {
      const remainingCount = remainingCounts.get(operation) ?? 0;
      if (remainingCount > 0) {
        remainingCounts.set(operation, remainingCount - 1);
        throw new Error(`Injected failure: ${operation}`);
      }
    },
  };
}
