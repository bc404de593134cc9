import { existsSync, readdirSync } from 'node:fs';
import { readProjectFile, resolveProjectPath } from '../project';

export interface LocalModule {
  /** Relative to the project. */
  directory: string;
  packageName: string;
  platforms: ('android' | 'ios')[];
  codegenConfig: {
    name: string;
    jsSrcsDir: string;
    android: { javaPackageName: string };
  };
}

export function listLocalModules(): LocalModule[] {
  return readdirSync(resolveProjectPath('modules'), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => {
      const directory = `modules/${entry.name}`;
      const { name, codegenConfig } = JSON.parse(
        readProjectFile(directory, 'package.json'),
      );
      const platforms = (['android', 'ios'] as const).filter(platform =>
        existsSync(resolveProjectPath(directory, platform)),
      );
      return { directory, packageName: name, platforms, codegenConfig };
    });
}
