/** Returns x at the vertex of the parabola through (−1, left), (0, center) and (1, right). */
export function computeVertexOffset(left: number, center: number, right: number): number {
  return (left - right) / (2 * (left - 2 * center + right));
}
