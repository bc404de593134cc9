import { createCellFormSchema } from '../../../src/core/cells/cellForm';
import {
  getCalibrationWarning,
  getCapacityWarning,
} from '../../../src/core/cells/cellWarnings';
import { EMPTY_CELL_DETAILS } from '../../../src/types/cell';
import {
  createTestRuntime,
  restartRuntime,
} from '../../support/createTestRuntime';

const DETAILS = {
  serialNumber: 'LS3-1',
  capacityKn: 30,
  calibrationDueDate: '2027-03-05',
};

function parseDueDate(calibrationDueDate: string) {
  return createCellFormSchema(EMPTY_CELL_DETAILS, 'kN').safeParse({
    serialNumber: '',
    capacityKn: '',
    calibrationDueDate,
  });
}

test.each([
  '2027-03-05',
  ' 2027/3/5 ',
  '2027.03.05',
  '5 Mar 2027',
  'march 5, 2027',
])('the due date "%s" is 5 March 2027', text => {
  expect(parseDueDate(text).data?.calibrationDueDate).toBe('2027-03-05');
});

test.each(['05/03/2027', '27-03-05', '2027-02-30', 'soon'])(
  'the due date "%s" is refused with the expected form',
  text => {
    expect(parseDueDate(text).error?.issues[0].message).toContain('year first');
  },
);

test('a calibration is valid through its due date', () => {
  const lastMinuteMs = new Date(2027, 2, 5, 23, 59).getTime();
  expect(getCalibrationWarning(DETAILS, lastMinuteMs)).toBeNull();
});

test('a calibration is overdue from the next day', () => {
  const nextDayMs = new Date(2027, 2, 6).getTime();
  expect(getCalibrationWarning(DETAILS, nextDayMs)).toContain('5 Mar 2027');
});

test.each([
  [30, false],
  [30.01, true],
  [-31, true],
])('%d kN on a 30 kN cell warns: %s', (grossKn, isWarned) => {
  expect(getCapacityWarning(DETAILS, grossKn, 'kN') !== null).toBe(isWarned);
});

test('details survive a restart', async () => {
  const testRuntime = createTestRuntime();
  testRuntime.runtime.cells.saveDetails('AA:BB/1', DETAILS);
  const { runtime } = await restartRuntime(testRuntime);
  expect(runtime.cells.getDetails('AA:BB/1')).toEqual(DETAILS);
});
