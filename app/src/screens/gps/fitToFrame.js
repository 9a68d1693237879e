// Flattens lines of { lat, lng } into [x, y] points that fit a frame, north up and in true proportion.
import { radians } from '@wellbeing/rules/track';

// About 100 m, so that the first few steps are not blown up to fill the frame.
const SMALLEST_SPAN_DEGREES = 0.001;

function extentOf(values) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: Math.max(most - least, SMALLEST_SPAN_DEGREES) };
}

export default function fitToFrame(lines, { width, height, margin }) {
  const origin = lines[0][0];
  // Measured from the start, so that a route across the date line stays in one piece.
  const eastOf = (lng) => (((lng - origin.lng + 540) % 360) - 180) * Math.cos(radians(origin.lat));
  const points = lines.flat();
  const across = extentOf(points.map(({ lng }) => eastOf(lng)));
  const up = extentOf(points.map(({ lat }) => lat));
  const scale = Math.min((width - 2 * margin) / across.span, (height - 2 * margin) / up.span);
  return lines.map((line) =>
    line.map(({ lat, lng }) => [
      width / 2 + (eastOf(lng) - across.middle) * scale,
      height / 2 - (lat - up.middle) * scale,
    ]),
  );
}
