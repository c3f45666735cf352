import { formatBirthDateInput, parseBirthDateInput } from '../birthDateInput';

const NOW_MS = Date.parse('2027-01-07T07:00:00Z');

test.each([
  '01.02.1990',
  '1.2.1990',
  ' 1/2/1990 ',
  '1. 2. 1990',
  '01021990',
  '1990-02-01',
  formatBirthDateInput('1990-02-01'),
])('"%s" is 1 February 1990', input => {
  expect(parseBirthDateInput(input, NOW_MS)).toBe('1990-02-01');
});

test.each([
  '31.02.1990',
  '12/31/1990',
  '1.2.90',
  '1.2.2030',
  '1.2.1890',
  'soon',
])('"%s" is invalid', input => {
  expect(parseBirthDateInput(input, NOW_MS)).toBeUndefined();
});

test('blank input clears the date', () => {
  expect(parseBirthDateInput('  ', NOW_MS)).toBeNull();
});
