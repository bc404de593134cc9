// android/wear/settings.gradle runs this in place of `react-native config`.
import { readAutolinkingConfig, WEAR_LIBRARIES } from './native/autolinking';

const config = readAutolinkingConfig();
const dependencies = Object.fromEntries(
  WEAR_LIBRARIES.map(name => [name, config.dependencies[name]]),
);

console.log(JSON.stringify({ ...config, dependencies }));
