import {
  listAutolinkedLibraries,
  readAutolinkingConfig,
  WEAR_LIBRARIES,
} from './autolinking';
import { listLocalModules } from './localModules';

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
  ];
  return expectedLibraries
    .filter(
      ({ packageName, platform }) =>
        !listAutolinkedLibraries(config, platform).includes(packageName),
    )
    .map(
      ({ packageName, platform }) =>
        `${packageName} is not autolinked on ${platform}`,
    );
}
