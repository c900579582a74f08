/**
 * Returns the props that fade an SVG group. The `opacity` prop would make Android allocate a bitmap
 * the size of the whole drawing for each such group, on every redraw.
 */
export function getPaintOpacity(opacity: number): { fillOpacity: number; strokeOpacity: number } {
  'worklet';
  return { fillOpacity: opacity, strokeOpacity: opacity };
}
