import { appendTracePoint, getTraceReading, TRACE_DURATION_SEC } from './pitchTrace';

const FRAME_INTERVAL_SEC = 0.023;

function createTrace(durationSec, getCentsOff) {
  let trace = [];
  for (let timeSec = 0; timeSec < durationSec; timeSec += FRAME_INTERVAL_SEC) {
    trace = appendTracePoint(trace, { timeSec, centsOff: getCentsOff(timeSec) });
  }
  return trace;
}

test('the trace keeps only its window of a very long note', () => {
  const trace = createTrace(60, () => 0);

  expect(trace.at(-1).timeSec - trace[0].timeSec).toBeLessThanOrEqual(TRACE_DURATION_SEC);
});

test('the reading is the centre of a vibrato', () => {
  const trace = createTrace(2, (timeSec) => 30 * Math.sin(2 * Math.PI * 5.5 * timeSec));

  expect(Math.abs(getTraceReading(trace))).toBeLessThanOrEqual(10);
});

test('there is no reading once the pitch becomes unclear', () => {
  expect(getTraceReading(createTrace(2, (timeSec) => (timeSec < 1.5 ? 20 : null)))).toBeNull();
});

test.each([-200, -98, 103])(
  'a previous note %i cents away gives no correction to a correct note that follows it',
  (previousNoteCents) => {
    const trace = createTrace(1.5, (timeSec) => (timeSec < 0.3 ? previousNoteCents : 0));

    const readings = trace.map((_, index) => getTraceReading(trace.slice(0, index + 1)));

    expect(new Set(readings)).toEqual(new Set([null, 0]));
  },
);

test('a wrong note that is held gets its reading', () => {
  expect(getTraceReading(createTrace(1, () => -200))).toBe(-200);
});
