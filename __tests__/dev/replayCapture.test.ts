import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  encodeAscii,
  encodeFrames,
  formatFrame,
} from '../../dev/fakes/encodeFrame';
import { parseReplayArguments } from '../../dev/replay/parseReplayArguments';
import { replayCapture } from '../../dev/replay/replayCapture';

const createCapture = (values, fields = {}) =>
  encodeFrames(values.map(value => ({ value, rateHz: 10, ...fields })));
const listRows = csv => csv.trimEnd().split('\n').slice(1);
const listForces = csv => listRows(csv).map(row => Number(row.split(',')[2]));

test('logs every frame once, timed by its own rate field', async () => {
  const capture = encodeFrames([
    { value: 1, rateHz: 10 },
    { value: -2, rateHz: 10 },
    { value: 1.5, rateHz: 40 },
  ]);
  expect(await replayCapture(capture, { logRateHz: 40 })).toEqual({
    csv: `timestamp_iso,device,force_kN
2027-01-10T14:00:00.000Z,LineScale 3,1.0000
2027-01-10T14:00:00.100Z,LineScale 3,-2.0000
2027-01-10T14:00:00.125Z,LineScale 3,1.5000
`,
    summary: { frameCount: 3, rejectedFrameCount: 0, peakKn: 2 },
  });
});

test.each([1, 10, 40])(
  'a one-frame peak at 1280 Hz reaches the %d Hz log',
  async logRateHz => {
    const values = Array.from({ length: 6400 }, (_, index) =>
      index === 3001 ? 7.5 : 1,
    );
    const capture = createCapture(values, {
      rateHz: 1280,
      referenceZero: 0.02,
    });
    const { csv, summary } = await replayCapture(capture, { logRateHz });
    expect(summary).toEqual({
      frameCount: 6400,
      rejectedFrameCount: 0,
      peakKn: 7.52,
    });
    expect(listRows(csv)).toHaveLength(5 * logRateHz);
    expect(Math.max(...listForces(csv))).toBe(7.52);
  },
);

test('counts damaged frames at the start, middle and end, and logs none', async () => {
  const [first, second] = [{ value: 1 }, { value: 2 }].map(formatFrame);
  const text =
    first.slice(9) +
    first +
    second.replace('002', '092') +
    second +
    first.slice(0, 9);
  const { csv, summary } = await replayCapture(encodeAscii(text), {
    logRateHz: 40,
  });
  expect(summary).toEqual({ frameCount: 2, rejectedFrameCount: 3, peakKn: 2 });
  expect(listForces(csv)).toEqual([1, 2]);
});

test('counts one alarm per rearm, from the first frame on', async () => {
  const capture = createCapture([3.5, 2.95, 3.5, 2.9, 3.01]);
  const { summary } = await replayCapture(capture, {
    logRateHz: 1,
    alarmAboveKn: 3,
  });
  expect(summary.alarmCount).toBe(2);
});

describe('arguments', () => {
  test('default to 10 Hz without an alarm', () => {
    expect(parseReplayArguments(['a.frames'])).toEqual({
      capturePath: 'a.frames',
      logRateHz: 10,
    });
  });

  test('accept a negative threshold', () => {
    expect(
      parseReplayArguments(['a', '--alarm-above-kn', '-0.5']).alarmAboveKn,
    ).toBe(-0.5);
  });

  test.each([
    [[], 'expected one capture file'],
    [['a', '--log-rate-hz', '25'], 'must be one of 1, 10, 40, 640'],
    [['a', '--alarm-above-kn', 'high'], '--alarm-above-kn is "high"'],
  ])('%j are refused with their cause', (args, expected) => {
    expect(() => parseReplayArguments(args)).toThrow(expected);
  });
});

describe('command', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function runCommand(capture) {
    const capturePath = path.join(directory, 'capture.frames');
    if (capture) {
      writeFileSync(capturePath, capture);
    }
    return spawnSync(
      'npm',
      ['run', '-s', 'replay-capture', '--', capturePath],
      { encoding: 'utf8' },
    );
  }

  test('prints the CSV on stdout and the summary on stderr', () => {
    const { status, stdout, stderr } = runCommand(createCapture([1, 2]));
    expect(status).toBe(0);
    expect(listForces(stdout)).toEqual([1, 2]);
    expect(JSON.parse(stderr)).toEqual({
      frameCount: 2,
      rejectedFrameCount: 0,
      peakKn: 2,
    });
  });

  test.each([
    ['a missing file', null, 'cannot read'],
    [
      'a file without a valid frame',
      'time,force\r\n',
      'no valid LineScale 3 frame',
    ],
  ])('fails on %s', (_, capture, expected) => {
    expect(runCommand(capture)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expected),
    });
  });
});
