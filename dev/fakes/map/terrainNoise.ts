const GRADIENT_COUNT = 16;
const GRADIENT_ANGLES = Array.from(
  { length: GRADIENT_COUNT },
  (_, index) => ((index + 0.5) * 2 * Math.PI) / GRADIENT_COUNT,
);
const GRADIENT_X = GRADIENT_ANGLES.map(Math.cos);
const GRADIENT_Y = GRADIENT_ANGLES.map(Math.sin);

const OCTAVE_COUNT = 5;
const OCTAVE_GAIN = 0.46;
/** Rounds the crease of a valley floor, which would otherwise alias on the sample grid. */
const VALLEY_ROUNDING = 0.004;

export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function getCornerValue(cornerX: number, cornerY: number, x: number, y: number): number {
  const seed = Math.imul(cornerX, 374_761_393) + Math.imul(cornerY, 668_265_263);
  const index = (Math.imul(seed ^ (seed >>> 13), 1_274_126_177) >>> 20) % GRADIENT_COUNT;
  return (GRADIENT_X[index] ?? 0) * (x - cornerX) + (GRADIENT_Y[index] ?? 0) * (y - cornerY);
}

function easeFraction(fraction: number): number {
  return fraction * fraction * fraction * (fraction * (fraction * 6 - 15) + 10);
}

/** Perlin noise, from about -0.7 to 0.7. */
function sampleNoise(x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const weightX = easeFraction(x - left);
  return interpolateLinear(
    interpolateLinear(
      getCornerValue(left, top, x, y),
      getCornerValue(left + 1, top, x, y),
      weightX,
    ),
    interpolateLinear(
      getCornerValue(left, top + 1, x, y),
      getCornerValue(left + 1, top + 1, x, y),
      weightX,
    ),
    easeFraction(y - top),
  );
}

/** A deterministic, invented height from about 0 to 1. One unit of `x` or `y` spans one hill. */
export function sampleHeight(x: number, y: number): number {
  let height = 0.22 + 0.5 * sampleNoise(x / 2, y / 2);
  let amplitude = 0.62;
  let octaveX = x;
  let octaveY = y;
  for (let octave = 0; octave < OCTAVE_COUNT; octave += 1) {
    const noise = sampleNoise(octaveX, octaveY);
    height += amplitude * Math.sqrt(noise * noise + VALLEY_ROUNDING * (1 + octave * octave));
    amplitude *= OCTAVE_GAIN;
    // Doubles the frequency and rotates the lattice, so that octaves do not align.
    const rotatedX = 1.6 * octaveX - 1.2 * octaveY + 0.37;
    octaveY = 1.2 * octaveX + 1.6 * octaveY + 0.71;
    octaveX = rotatedX;
  }
  return height;
}
