import {
  listAutolinkedLibraries,
  readAutolinkingConfig,
  WEAR_LIBRARIES,
} from './autolinking';
import { listLocalModules } from './localModules';

/** Their Android sources do not compile. react-native.config.js excludes them. */
const IOS_ONLY_LIBRARIES = ['react-native-watch-connectivity'];

export function findAutolinkingFailures(): string[] {
  const config = readAutolinkingConfig();
  const expectedLibraries = [
    ...listLocalModules().flatMap(({ packageName, platforms }) =>
      platforms.map(platform => ({ packageName, platform })),
    ),
    ...WEAR_LIBRARIES.map(packageName => ({
      packageName,
      platform: 'android' as const,
    })),
    ...IOS_ONLY_LIBRARIES.map(packageName => ({
      packageName,
      platform: 'ios' as const,
    })),
  ];
  const missingLinks = expectedLibraries
    .filter(
      ({ packageName, platform }) =>
        !listAutolinkedLibraries(config, platform).includes(packageName),
    )
    .map(
      ({ packageName, platform }) =>
        `${packageName} is not autolinked on ${platform}`,
    );
  const unexpectedLinks = listAutolinkedLibraries(config, 'android')
    .filter(packageName => IOS_ONLY_LIBRARIES.includes(packageName))
    .map(packageName => `${packageName} must not be autolinked on android`);
  return [...missingLinks, ...unexpectedLinks];
}
