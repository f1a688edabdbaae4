import { getWeekday, isDateKey, listDates, toDateKey } from './dates';

test('toDateKey uses the local date', () => {
  expect(toDateKey(Date.parse('2027-03-23T15:00Z'))).toBe('2027-03-24');
});

test('getWeekday counts from Sunday', () => {
  expect(getWeekday('2027-03-24')).toBe(3);
});

test('listDates includes a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2027-03-24', '2027-03-20')).toEqual([]);
});

test.each(['2027-02-29', '2027-13-01', '2027-04-31', '2027-01-00', '2027-3-4'])(
  'isDateKey rejects %s',
  (text) => {
    expect(isDateKey(text)).toBe(false);
  },
);
