// Draws the app's mark, a person whose arms are a tick, and writes it with the
// launch colours in the form that each platform wants.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {root} from './project.ts';

const light = {primary: '#1A56B8', background: '#FAFBFF'};
const dark = {primary: '#A6C8FF', background: '#14171E'};
const white = '#FFFFFF';

// On Android's 108-unit canvas, of which a launcher shows the middle 72.
const tick = 'M37,57 L50,71 L72,42';
const tickWidth = 8.5;
const head = 'M42.5,42 a7.5,7.5 0 1,0 15,0 a7.5,7.5 0 1,0 -15,0 Z';

function write(path: string, content: string | Buffer): void {
  mkdirSync(dirname(join(root, path)), {recursive: true});
  writeFileSync(join(root, path), content);
}

function svg(corner: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${corner}" fill="${light.primary}"/>
  <path d="${head}" fill="${white}"/>
  <path d="${tick}" fill="none" stroke="${white}" stroke-width="${tickWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;
}

const rounded = svg(16);

function raster(image: string, pixels: number): Sharp {
  // The image is 72 units wide, so this density gives exactly that many pixels.
  return sharp(Buffer.from(image), {density: pixels}).png();
}

function roundedPng(pixels: number): Promise<Buffer> {
  return raster(rounded, pixels).toBuffer();
}

/** For systems that cut the corners themselves. Apple refuses transparency. */
function squarePng(pixels: number): Promise<Buffer> {
  return raster(svg(0), pixels).removeAlpha().toBuffer();
}

function androidVector(dp: number, margin: number): string {
  const side = 108 - 2 * margin;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${-margin}" android:translateY="${-margin}">
        <path android:pathData="${head}" android:fillColor="${white}" />
        <path android:pathData="${tick}" android:strokeColor="${white}" android:strokeWidth="${tickWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

function androidColours(colours: Record<string, string>): string {
  const lines = Object.entries(colours).map(
    ([name, value]) => `    <color name="${name}">${value}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
}

async function writeAndroid(): Promise<void> {
  const res = 'android/app/src/main/res';
  write(`${res}/drawable/ic_launcher_foreground.xml`, androidVector(108, 0));
  write(`${res}/drawable/ic_notification.xml`, androidVector(24, 29));
  write(`${res}/mipmap-xxxhdpi/ic_launcher.png`, await roundedPng(192));
  write(
    `${res}/values/colors.xml`,
    androidColours({...light, icon: light.primary}),
  );
  write(`${res}/values-night/colors.xml`, androidColours(dark));
}

function appleColour(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    'color-space': 'srgb',
    components: {red, green, blue, alpha: '1.000'},
  };
}

async function writeIos(): Promise<void> {
  const catalogue = 'ios/HrTaskApproval/Images.xcassets';
  const describe = (asset: string, contents: object): void => {
    const json = {...contents, info: {author: 'xcode', version: 1}};
    write(
      `${catalogue}/${asset}/Contents.json`,
      `${JSON.stringify(json, null, 2)}\n`,
    );
  };
  const idiom = 'universal';
  write(`${catalogue}/AppIcon.appiconset/icon.png`, await squarePng(1024));
  describe('AppIcon.appiconset', {
    images: [{filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024'}],
  });
  write(`${catalogue}/LaunchMark.imageset/mark.png`, await roundedPng(288));
  describe('LaunchMark.imageset', {
    images: [{filename: 'mark.png', idiom, scale: '3x'}],
  });
  const appearances = [{appearance: 'luminosity', value: 'dark'}];
  describe('Background.colorset', {
    colors: [
      {idiom, color: appleColour(light.background)},
      {idiom, appearances, color: appleColour(dark.background)},
    ],
  });
}

async function writeWeb(): Promise<void> {
  write('assets/mark.png', await roundedPng(240));
  write('web/public/icon.svg', rounded);
  write('web/public/icon-192.png', await roundedPng(192));
  write('web/public/icon-512.png', await roundedPng(512));
  write('web/public/icon-maskable.png', await squarePng(512));
  write('web/public/apple-touch-icon.png', await squarePng(180));
}

await Promise.all([writeAndroid(), writeIos(), writeWeb()]);
