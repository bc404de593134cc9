import { readFileSync } from 'node:fs';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from '../../scripts/project';
import { SOUND_DEFINITIONS } from '../../scripts/sounds/soundDefinitions';
import { ALARM_SOUNDS } from '../../src/types/alarm';
import {
  findInSources,
  listFileNames,
  readPlist,
  readXcodeProject,
} from './nativeProjects';

const SOUNDS_DIRECTORY = 'src/assets/sounds';
const FONTS_DIRECTORY = 'src/assets/fonts';
const FONT_NAME_PATTERN = /['"]((?:Poppins|Outfit)-\w+)['"]/g;

const project = readXcodeProject();
const phoneResourcePaths = project.getTarget('Tautline').resourcePaths;

function readSound(name) {
  const wav = readFileSync(resolveProjectPath(SOUNDS_DIRECTORY, `${name}.wav`));
  const samples = Array.from(
    { length: wav.readUInt32LE(40) / 2 },
    (_, index) => wav.readInt16LE(44 + index * 2) / 32_768,
  );
  const meanSquare =
    samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return {
    durationSeconds: samples.length / wav.readUInt32LE(24),
    rmsDbfs: 10 * Math.log10(meanSquare),
  };
}

describe('sounds', () => {
  test('has one file per sound name', () => {
    expect(listFileNames(SOUNDS_DIRECTORY, '.wav').sort()).toEqual(
      Object.keys(SOUND_DEFINITIONS)
        .map(name => `${name}.wav`)
        .sort(),
    );
  });

  test.each(ALARM_SOUNDS)('plays %s for 2 to 3 s', name => {
    expect(readSound(name).durationSeconds).toBeGreaterThanOrEqual(2);
    expect(readSound(name).durationSeconds).toBeLessThanOrEqual(3);
  });

  test.each(ALARM_SOUNDS)('plays %s above -8 dBFS', name => {
    expect(readSound(name).rmsDbfs).toBeGreaterThan(-8);
  });

  test('copies the sounds into the Android app', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      `from("../../${SOUNDS_DIRECTORY}")`,
    );
  });

  test('copies every sound into the iOS app', () => {
    expect(phoneResourcePaths).toEqual(
      expect.arrayContaining(listProjectFiles(SOUNDS_DIRECTORY, '.wav')),
    );
  });
});

describe('fonts', () => {
  test('has a file for every font that the app names', () => {
    const usedFileNames = findInSources('src', '.ts', FONT_NAME_PATTERN).map(
      name => `${name}.ttf`,
    );

    expect(listFileNames(FONTS_DIRECTORY, '.ttf')).toEqual(
      expect.arrayContaining(usedFileNames),
    );
  });

  test('copies the fonts into both Android apps', () => {
    expect(readProjectFile('android/common/application.gradle')).toContain(
      `"${FONTS_DIRECTORY}"`,
    );
  });

  test('copies every font into the iOS app', () => {
    expect(phoneResourcePaths).toEqual(
      expect.arrayContaining(listProjectFiles(FONTS_DIRECTORY, '.ttf')),
    );
  });

  test('registers the text and icon fonts with iOS', () => {
    const expectedFileNames = [
      ...listFileNames(FONTS_DIRECTORY, '.ttf'),
      ...listFileNames(
        'node_modules/@react-native-vector-icons/fontawesome6/fonts',
        '.ttf',
      ),
    ];

    expect(readPlist('ios/Tautline/Info.plist').UIAppFonts.sort()).toEqual(
      expectedFileNames.sort(),
    );
  });

  test('copies and registers every font that the Apple Watch app names', () => {
    const usedFileNames = findInSources(
      'ios/TautlineWatch',
      '.swift',
      FONT_NAME_PATTERN,
    ).map(name => `${name}.ttf`);

    expect(readPlist('ios/TautlineWatch/Info.plist').UIAppFonts.sort()).toEqual(
      usedFileNames.sort(),
    );
    expect(project.getTarget('TautlineWatch').resourcePaths).toEqual(
      expect.arrayContaining(
        usedFileNames.map(name => `${FONTS_DIRECTORY}/${name}`),
      ),
    );
  });
});
