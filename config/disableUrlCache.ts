import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const FIRST_LAUNCH_STATEMENT = 'let delegate = ReactNativeDelegate()';
const DISABLE_CACHE_STATEMENT = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';

/** Returns the source of `AppDelegate.swift` with the cache disabled before React Native starts. */
export function insertCacheStatement(source: string): string {
  if (source.includes(DISABLE_CACHE_STATEMENT)) return source;
  if (!source.includes(FIRST_LAUNCH_STATEMENT)) {
    throw new Error(
      `Cannot disable the URL cache: expected "${FIRST_LAUNCH_STATEMENT}" in AppDelegate.swift`,
    );
  }
  return source.replace(FIRST_LAUNCH_STATEMENT, `${DISABLE_CACHE_STATEMENT}\n    ${FIRST_LAUNCH_STATEMENT}`);
}

/** On iOS, `fetch` uses the shared URL cache, which may write requests and responses to disk in clear. */
export const disableUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertCacheStatement(modConfig.modResults.contents);
    return modConfig;
  });
