import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from './sounds/encodeWav';
import { SOUND_DEFINITIONS } from './sounds/soundDefinitions';
import { SAMPLE_RATE_HZ, synthesizeSound } from './sounds/synthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');

for (const [name, sound] of Object.entries(SOUND_DEFINITIONS)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeWav(synthesizeSound(sound), SAMPLE_RATE_HZ),
  );
}
