import { RenderContext, type TextMeasure } from 'vexflow/bravura';

import type { Drawing } from '../types';
import { fillRectangle, recordCircle, recordPoint } from './paths';

/**
 * Records what VexFlow draws as SVG path data, without a DOM. Colours, line widths and text belong
 * to the components, so the calls that set them are ignored.
 */
export class RecordingContext extends RenderContext {
  fillStyle = '';
  strokeStyle = '';
  private pathData = '';
  private readonly outerTargets: Drawing[] = [];
  private target: Drawing;
  private readonly targetsByGroupId: ReadonlyMap<string, Drawing>;

  /** A VexFlow element whose id is in `targetsByGroupId` is recorded there instead of `target`. */
  constructor(target: Drawing, targetsByGroupId: ReadonlyMap<string, Drawing> = new Map()) {
    super();
    this.target = target;
    this.targetsByGroupId = targetsByGroupId;
  }

  openGroup(_className?: string, id = ''): void {
    this.outerTargets.push(this.target);
    this.target = this.targetsByGroupId.get(id) ?? this.target;
  }
  closeGroup(): void {
    this.target = this.outerTargets.pop() ?? this.target;
  }
  beginPath(): this {
    this.pathData = '';
    return this;
  }
  moveTo(x: number, y: number): this {
    return this.appendPoint('M', x, y);
  }
  lineTo(x: number, y: number): this {
    return this.appendPoint('L', x, y);
  }
  bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): this {
    return this.appendPoint('C', x1, y1).appendPoint('', x2, y2).appendPoint('', x, y);
  }
  quadraticCurveTo(x1: number, y1: number, x: number, y: number): this {
    return this.appendPoint('Q', x1, y1).appendPoint('', x, y);
  }
  /** VexFlow's only arcs on a note are its dots, which are full circles. */
  arc(x: number, y: number, radius: number): this {
    this.pathData += recordCircle(this.target.bounds, { x, y }, radius);
    return this;
  }
  closePath(): this {
    this.pathData += 'Z';
    return this;
  }
  fill(): this {
    this.target.fillPath += this.pathData;
    return this;
  }
  stroke(): this {
    this.target.strokePath += this.pathData;
    return this;
  }
  fillRect(x: number, y: number, width: number, height: number): this {
    fillRectangle(this.target, { left: x, right: x + width, top: y, bottom: y + height });
    return this;
  }
  private appendPoint(command: string, x: number, y: number): this {
    this.pathData += command + recordPoint(this.target.bounds, x, y);
    return this;
  }

  // The rest of the abstract class has no effect on path geometry.
  add(): void {}
  clear(): void {}
  getFont(): string {
    return '';
  }
  measureText(): TextMeasure {
    return { x: 0, y: 0, width: 0, height: 0 };
  }
  clearRect(): this {
    return this;
  }
  fillText(): this {
    return this;
  }
  rect(): this {
    return this;
  }
  resize(): this {
    return this;
  }
  restore(): this {
    return this;
  }
  save(): this {
    return this;
  }
  scale(): this {
    return this;
  }
  setBackgroundFillStyle(): this {
    return this;
  }
  setFillStyle(): this {
    return this;
  }
  setFont(): this {
    return this;
  }
  setLineCap(): this {
    return this;
  }
  setLineDash(): this {
    return this;
  }
  setLineWidth(): this {
    return this;
  }
  setShadowBlur(): this {
    return this;
  }
  setShadowColor(): this {
    return this;
  }
  setStrokeStyle(): this {
    return this;
  }
}
