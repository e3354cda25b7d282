import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import initCanvasKit, { type Canvas, type CanvasKit, type Paint, type Path } from 'canvaskit-wasm';
import { PNG } from 'pngjs';

import { colors, sizes, SKY_GRADIENT } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

const ICON_SIZE_PX = 1024;
const PIXEL_DENSITIES = [1, 2, 3];

const PNG_COLOR_TYPE_RGB = 2;

/** The logo is 100 units wide: a raindrop made of radar range rings, in a viewfinder. */
const VIEWFINDER_CORNER_PATH = 'M -47 -26 V -34 A 13 13 0 0 1 -34 -47 H -26';
const DROP_PATH =
  'M -2.2 -36.5 Q 0 -39 2.2 -36.5 C 11 -26 27 -8 27 9 A 27 27 0 0 1 -27 9 C -27 -8 -11 -26 -2.2 -36.5 Z';
const RING_CENTRE = { x: -17, y: 28 };
const RINGS = [
  { innerRadius: 0, outerRadius: 17, color: colors.accent },
  { innerRadius: 20.5, outerRadius: 31.5, color: colors.text },
  // Halfway between its neighbours.
  { innerRadius: 35, outerRadius: 46, color: '#9AC4FA' },
  { innerRadius: 49.5, outerRadius: 75, color: colors.mapBlue },
];

/** Keeps the logo's corners inside Android's safe zone, a circle of 66/108 of the image. */
const ADAPTIVE_VIEW_SIZE = 216;

/** Each marker is a rounded square, in points. The shapes differ so that color is not the only cue. */
const MARKER_STYLES = [
  { name: 'idle', color: colors.muted, side: 15, cornerRadius: 7.5, rotationDeg: 0 },
  { name: 'overlaid', color: colors.mapBlue, side: 19, cornerRadius: 4, rotationDeg: 0 },
  { name: 'active', color: colors.success, side: 23, cornerRadius: 3.5, rotationDeg: 45 },
];

type MarkerStyle = (typeof MARKER_STYLES)[number];

/** The waves on both sides of a transmitter, for a marker whose side is `RADAR_WAVES_VIEW_SIZE`. */
const RADAR_WAVES_PATH =
  'M -2.7 -2.4 A 3.6 3.6 0 0 0 -2.7 2.4 M 2.7 -2.4 A 3.6 3.6 0 0 1 2.7 2.4 ' +
  'M -4.8 -4.3 A 6.4 6.4 0 0 0 -4.8 4.3 M 4.8 -4.3 A 6.4 6.4 0 0 1 4.8 4.3';
const RADAR_WAVES_VIEW_SIZE = 20;

interface DrawingContext {
  canvasKit: CanvasKit;
  /** The origin is the centre of the image. */
  canvas: Canvas;
}

interface ImageAsset {
  fileName: string;
  sizePx: number;
  /** The side of the image in drawing units. */
  viewSize: number;
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque?: boolean;
  draw: (context: DrawingContext) => void;
}

function createFill(canvasKit: CanvasKit, color: string): Paint {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  return paint;
}

function createStroke(canvasKit: CanvasKit, color: string, width: number): Paint {
  const paint = createFill(canvasKit, color);
  paint.setStyle(canvasKit.PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  return paint;
}

function parsePath(canvasKit: CanvasKit, svgPath: string): Path {
  const parsedPath = canvasKit.Path.MakeFromSVGString(svgPath);
  if (!parsedPath) throw new Error(`svgPath "${svgPath}" is invalid`);
  return parsedPath;
}

function drawLogo({ canvasKit, canvas }: DrawingContext, monochromeColor?: string): void {
  const cornerPath = parsePath(canvasKit, VIEWFINDER_CORNER_PATH);
  for (let cornerIndex = 0; cornerIndex < 4; cornerIndex++) {
    canvas.drawPath(cornerPath, createStroke(canvasKit, monochromeColor ?? colors.accent, 6));
    canvas.rotate(90, 0, 0);
  }

  canvas.clipPath(parsePath(canvasKit, DROP_PATH), canvasKit.ClipOp.Intersect, true);
  for (const { innerRadius, outerRadius, color } of RINGS) {
    const stroke = createStroke(canvasKit, monochromeColor ?? color, outerRadius - innerRadius);
    canvas.drawCircle(RING_CENTRE.x, RING_CENTRE.y, (innerRadius + outerRadius) / 2, stroke);
  }
}

function drawLogoOnSky({ canvasKit, canvas }: DrawingContext): void {
  const gradientColors = [colors.background, SKY_GRADIENT[1]].map((color) =>
    canvasKit.parseColorString(color),
  );
  const skyPaint = new canvasKit.Paint();
  skyPaint.setShader(
    canvasKit.Shader.MakeLinearGradient([0, -75], [0, 75], gradientColors, null, canvasKit.TileMode.Clamp),
  );
  canvas.drawPaint(skyPaint);
  drawLogo({ canvasKit, canvas });
}

function drawRadarMarker({ canvasKit, canvas }: DrawingContext, style: MarkerStyle): void {
  const { color, side, cornerRadius, rotationDeg } = style;
  const shape = canvasKit.RRectXY(
    canvasKit.XYWHRect(-side / 2, -side / 2, side, side),
    cornerRadius,
    cornerRadius,
  );

  canvas.save();
  canvas.rotate(rotationDeg, 0, 0);
  // The dark outline shows over rain, and the light one on a dark map.
  canvas.drawRRect(shape, createStroke(canvasKit, colors.background, 4.5));
  canvas.drawRRect(shape, createStroke(canvasKit, colors.text, 2));
  canvas.drawRRect(shape, createFill(canvasKit, color));
  canvas.restore();

  canvas.scale(side / RADAR_WAVES_VIEW_SIZE, side / RADAR_WAVES_VIEW_SIZE);
  canvas.drawCircle(0, 0, 1.6, createFill(canvasKit, colors.background));
  canvas.drawPath(parsePath(canvasKit, RADAR_WAVES_PATH), createStroke(canvasKit, colors.background, 1.4));
}

function renderPng(
  canvasKit: CanvasKit,
  { fileName, sizePx, viewSize, isOpaque, draw }: ImageAsset,
): Uint8Array {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  if (!surface) throw new Error(`Cannot create a surface of ${sizePx} px for ${fileName}`);

  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.TRANSPARENT);
  canvas.translate(sizePx / 2, sizePx / 2);
  canvas.scale(sizePx / viewSize, sizePx / viewSize);
  draw({ canvasKit, canvas });

  const rgbaPng = surface.makeImageSnapshot().encodeToBytes();
  if (!rgbaPng) throw new Error(`Cannot encode ${fileName}`);
  return isOpaque ? removeAlphaChannel(rgbaPng) : rgbaPng;
}

function removeAlphaChannel(rgbaPng: Uint8Array): Uint8Array {
  return PNG.sync.write(PNG.sync.read(Buffer.from(rgbaPng)), { colorType: PNG_COLOR_TYPE_RGB });
}

const ICON_ASSETS: ImageAsset[] = [
  { fileName: 'icon.png', sizePx: ICON_SIZE_PX, viewSize: 142, isOpaque: true, draw: drawLogoOnSky },
  { fileName: 'splash-icon.png', sizePx: ICON_SIZE_PX, viewSize: 102, draw: drawLogo },
  { fileName: 'adaptive-icon.png', sizePx: ICON_SIZE_PX, viewSize: ADAPTIVE_VIEW_SIZE, draw: drawLogo },
  {
    fileName: 'monochrome-icon.png',
    sizePx: ICON_SIZE_PX,
    viewSize: ADAPTIVE_VIEW_SIZE,
    draw: (context) => drawLogo(context, '#FFFFFF'),
  },
];

const MARKER_ASSETS: ImageAsset[] = MARKER_STYLES.flatMap((style) =>
  PIXEL_DENSITIES.map((density) => ({
    fileName: `markers/radar-${style.name}${density === 1 ? '' : `@${density}x`}.png`,
    sizePx: sizes.touchTarget * density,
    viewSize: sizes.touchTarget,
    draw: (context) => drawRadarMarker(context, style),
  })),
);

async function generateIcons(): Promise<void> {
  const canvasKit = await initCanvasKit();
  for (const asset of [...ICON_ASSETS, ...MARKER_ASSETS]) {
    const outputPath = path.join(OUTPUT_DIRECTORY, asset.fileName);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, renderPng(canvasKit, asset));
  }
}

void generateIcons();
