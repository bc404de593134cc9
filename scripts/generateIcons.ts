// Derives every platform's icon from one SVG. Needs rsvg-convert and ImageMagick.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { readProjectFile, resolveProjectPath } from './project';

interface SvgPath {
  d: string;
  fill: string;
  stroke: string;
  'stroke-width': string;
}

interface Viewport {
  sizeDp: number;
  /** The square of the SVG's coordinate space that the drawable shows. */
  origin: number;
  extent: number;
}

const SOURCE_PATH = 'src/assets/icon/icon.svg';
const source = readProjectFile(SOURCE_PATH);
const paths: SvgPath[] = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(source).svg.path;

function formatVectorPath(path: SvgPath): string {
  return `
        <path
            android:fillColor="${path.fill === 'none' ? '#00000000' : path.fill}"
            android:pathData="${path.d}"
            android:strokeColor="${path.stroke}"
            android:strokeLineJoin="round"
            android:strokeWidth="${path['stroke-width']}" />`;
}

function writeVectorDrawable(
  outputPath: string,
  { sizeDp, origin, extent }: Viewport,
  vectorPaths: SvgPath[],
): void {
  writeFileSync(
    resolveProjectPath(outputPath),
    `<!-- Generated from ${SOURCE_PATH} by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${extent}"
    android:viewportHeight="${extent}">
    <group
        android:translateX="${-origin}"
        android:translateY="${-origin}">${vectorPaths.map(formatVectorPath).join('')}
    </group>
</vector>
`,
  );
}

function convertToWhite(path: SvgPath): SvgPath {
  const fill = path.fill === 'none' ? 'none' : '#ffffff';
  return { ...path, fill, stroke: '#ffffff' };
}

function renderPng(svg: string, sizePx: number): Buffer {
  return execFileSync('rsvg-convert', ['--width', String(sizePx)], {
    input: svg,
  });
}

/** Writes 24-bit color, because the App Store rejects an icon with an alpha channel. */
function writeAppIcon(outputPath: string): void {
  execFileSync(
    'convert',
    ['png:-', '-strip', `png24:${resolveProjectPath(outputPath)}`],
    { input: renderPng(source, 1024) },
  );
}

/** A launch screen cannot round an image view, so the image has transparent corners. */
function writeLaunchIcon(outputPath: string): void {
  const roundedIcon = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">
    <clipPath id="corners"><rect width="120" height="120" rx="27" /></clipPath>
    <g clip-path="url(#corners)">${source}</g>
  </svg>`;
  writeFileSync(resolveProjectPath(outputPath), renderPng(roundedIcon, 360));
}

writeVectorDrawable(
  'android/common/res/drawable/ic_launcher_foreground.xml',
  { sizeDp: 108, origin: 0, extent: 108 },
  paths,
);
writeVectorDrawable(
  'android/app/src/main/res/drawable/ic_notification.xml',
  { sizeDp: 24, origin: 24, extent: 60 },
  paths.map(convertToWhite),
);
writeAppIcon('ios/Tautline/Images.xcassets/AppIcon.appiconset/icon.png');
writeAppIcon('ios/TautlineWatch/Assets.xcassets/AppIcon.appiconset/icon.png');
writeLaunchIcon('ios/Tautline/Images.xcassets/LaunchIcon.imageset/icon.png');
