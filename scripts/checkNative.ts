// Checks the native code as far as is possible without a platform SDK. Nothing is compiled.
import { findAutolinkingFailures } from './native/checkAutolinking';
import {
  findKotlinMismatches,
  findObjectiveCMismatches,
} from './native/checkCodegen';
import { findKotlinFailures, findSwiftFailures } from './native/checkSyntax';
import { listLocalModules } from './native/localModules';
import { runChecks, type Check } from './runChecks';

const MISMATCH_FINDERS = {
  android: findKotlinMismatches,
  ios: findObjectiveCMismatches,
};

const codegenChecks: Check[] = listLocalModules().flatMap(module =>
  module.platforms.map(platform => ({
    name: `${module.directory} implements its spec on ${platform}`,
    findFailures: (outputDirectory: string) =>
      MISMATCH_FINDERS[platform](module, outputDirectory),
  })),
);

runChecks([
  ...codegenChecks,
  { name: 'autolinking', findFailures: findAutolinkingFailures },
  { name: 'Kotlin syntax and style', findFailures: findKotlinFailures },
  { name: 'Swift syntax', findFailures: findSwiftFailures },
]);
