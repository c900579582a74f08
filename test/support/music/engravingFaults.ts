import { estimateLabelWidth, getLabelHeight } from '@/utils/notation/metrics';
import type { Bounds, EngravedSystem, Label } from '@/utils/notation/types';

const TOLERANCE = 0.01;

function getLabelBounds({ kind, text, isLeftAligned, x, y }: Label): Bounds {
  const width = estimateLabelWidth(kind, text);
  const left = isLeftAligned ? x : x - width / 2;
  return { left, right: left + width, top: y - getLabelHeight(kind), bottom: y };
}

function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}

function isInsideSystem({ left, right, top, bottom }: Bounds, system: EngravedSystem): boolean {
  return (
    left >= -TOLERANCE &&
    right <= system.width + TOLERANCE &&
    top >= system.top &&
    bottom <= system.top + system.height
  );
}

/** Lists whatever overflows the system, and each collision between notes, signs and labels. */
export function listEngravingFaults(system: EngravedSystem): string[] {
  const symbols = [
    ...system.signs.map(({ x, drawing: { bounds } }) => ({
      name: `sign at ${x}`,
      bounds: { ...bounds, left: x + bounds.left, right: x + bounds.right },
    })),
    ...system.bars.flatMap(({ notes, labels }) => [
      ...notes.map((note) => ({ name: `note ${note.noteIndex}`, bounds: note.drawing.bounds })),
      ...labels.map((label) => ({ name: `label "${label.text}"`, bounds: getLabelBounds(label) })),
    ]),
  ];
  const marks = system.bars.map(({ drawing }) => ({ name: 'a mark', bounds: drawing.bounds }));
  const faults = [
    ...[...symbols, ...marks]
      .filter(({ bounds }) => !isInsideSystem(bounds, system))
      .map(({ name }) => `${name} overflows`),
    ...symbols.flatMap((first, index) =>
      symbols
        .slice(index + 1)
        .filter((second) => hasOverlap(first.bounds, second.bounds))
        .map((second) => `${first.name} overlaps ${second.name}`),
    ),
    ...system.bars
      .flatMap((bar) => [bar, ...bar.notes])
      .filter(({ drawing }) => /NaN|Infinity/.test(drawing.fillPath + drawing.strokePath))
      .map(() => 'a coordinate is not finite'),
  ];
  return faults.map((fault) => `system at bar ${system.bars[0].barNumber}: ${fault}`);
}
