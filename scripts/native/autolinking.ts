import { REACT_NATIVE_CLI, runNode } from '../project';

/** The output of `react-native config`, reduced to the fields that these scripts read. */
export interface AutolinkingConfig {
  dependencies: Record<
    string,
    { root: string; platforms: { android: object | null; ios: object | null } }
  >;
}

/** The only native libraries in the Wear OS app. */
export const WEAR_LIBRARIES = [
  '@react-native-vector-icons/fontawesome6',
  '@tautline/wear-messaging',
];

export function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(runNode(REACT_NATIVE_CLI, 'config'));
}

export function listAutolinkedLibraries(
  config: AutolinkingConfig,
  platform: 'android' | 'ios',
): string[] {
  return Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms[platform],
  );
}
