import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { runCommand } from '../support/runCommand';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sowlight/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The side of both SVGs, which is that of an adaptive icon's layers. */
const CANVAS_DP = 108;
/** The central square that a launcher shows. */
const VISIBLE_DP = 72;
/** The central square that just holds the mark. */
const MARK_DP = 58;
const LEGACY_ICON_DP = 48;
const NOTIFICATION_ICON_DP = 24;
const LAUNCH_MARK_DP = 288;
const APP_STORE_ICON_PX = 1024;

/** Renders the central `croppedDp` square of `svg` at `sidePx`. */
function renderSvg(svg: string, sidePx: number, croppedDp = CANVAS_DP) {
  const offset = (CANVAS_DP - croppedDp) / 2;
  const attributes = `width="${sidePx}" height="${sidePx}" viewBox="${offset} ${offset} ${croppedDp} ${croppedDp}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, attributes)));
}

async function writePng(image: ReturnType<typeof sharp>, path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function buildIcons(): Promise<void> {
  const background = await readFile('assets/icons/background.svg', 'utf8');
  const mark = await readFile('assets/icons/mark.svg', 'utf8');
  // Android uses only the alpha channel of themed and notification icons.
  const silhouette = mark.replace(/#[0-9A-F]{6}/g, '#FFFFFF');
  const icon = background.replace('</svg>', mark.replace(/<svg[^>]*>/, ''));
  const roundIcon = icon.replace(/<rect[^>]*? fill/, `<circle cx="54" cy="54" r="${VISIBLE_DP / 2}" fill`);

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const launcherPath = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    await writePng(renderSvg(roundIcon, LEGACY_ICON_DP * scale, VISIBLE_DP), `${launcherPath}.png`);
    await writePng(renderSvg(background, CANVAS_DP * scale), `${launcherPath}_background.png`);
    await writePng(renderSvg(mark, CANVAS_DP * scale), `${launcherPath}_foreground.png`);
    await writePng(renderSvg(silhouette, CANVAS_DP * scale), `${launcherPath}_monochrome.png`);

    const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writePng(renderSvg(mark, LAUNCH_MARK_DP * scale), `${drawables}/launch_mark.png`);
    await writePng(
      renderSvg(silhouette, NOTIFICATION_ICON_DP * scale, MARK_DP),
      `${drawables}/ic_notification.png`,
    );
  }

  // App Store Connect refuses an icon with an alpha channel.
  const appStoreIcon = renderSvg(icon, APP_STORE_ICON_PX, VISIBLE_DP).removeAlpha();
  await writePng(appStoreIcon, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of [2, 3]) {
    const path = `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`;
    await writePng(renderSvg(mark, LAUNCH_MARK_DP * scale), path);
  }
}

void runCommand(buildIcons);
