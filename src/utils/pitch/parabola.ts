/** Returns x at the vertex of the parabola through (−1, left), (0, centre) and (1, right). */
export function computeVertexOffset(left: number, centre: number, right: number): number {
  return (left - right) / (2 * (left - 2 * centre + right));
}
