// A polyline is an array of at least two `{ x, y }` points.

export const getDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);

export const interpolatePoint = (start, end, fraction) => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

export const getSquareAround = ({ x, y }, radius) => ({
  x: x - radius,
  y: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

export function getPolylineLength(points) {
  let length = 0;
  for (let index = 1; index < points.length; index += 1)
    length += getDistance(points[index - 1], points[index]);
  return length;
}

export function getPolylineBounds(points) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Points at every `spacing` along `points`, each with its unit `tangent`. */
export function samplePolyline(points, spacing) {
  const samples = [];
  let offset = 0;
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const length = getDistance(start, end);
    const tangent = {
      x: (end.x - start.x) / length,
      y: (end.y - start.y) / length,
    };
    for (; offset < length; offset += spacing) {
      const x = start.x + tangent.x * offset;
      samples.push({ x, y: start.y + tangent.y * offset, tangent });
    }
    offset -= length;
  }
  return samples;
}

function evaluateBezier(controlPoints, fraction) {
  if (controlPoints.length === 1) return controlPoints[0];
  return evaluateBezier(
    controlPoints
      .slice(1)
      .map((end, index) =>
        interpolatePoint(controlPoints[index], end, fraction),
      ),
    fraction,
  );
}

/** The polyline of `segmentCount` segments that approximates a Bézier curve. */
export function flattenBezier(controlPoints, segmentCount) {
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    evaluateBezier(controlPoints, index / segmentCount),
  );
}
