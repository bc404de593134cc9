import { writeFileSync } from 'node:fs';
import { resolveProjectPath } from './project';
import { encodeWav } from './sounds/encodeWav';
import { SOUND_DEFINITIONS } from './sounds/soundDefinitions';
import { SAMPLE_RATE_HZ, synthesizeSound } from './sounds/synthesis';

for (const [name, sound] of Object.entries(SOUND_DEFINITIONS)) {
  writeFileSync(
    resolveProjectPath('src/assets/sounds', `${name}.wav`),
    encodeWav(synthesizeSound(sound), SAMPLE_RATE_HZ),
  );
}
