import { addClosure, listUpcomingClosures, removeClosure } from './closedDates';

const NEW_YEAR = { startDate: '2027-12-31', endDate: '2028-01-02' };
const NEW_YEAR_DATES = ['2027-12-31', '2028-01-01', '2028-01-02'];

test('addClosure stores an overlapping date once', () => {
  expect(addClosure(['2028-01-01'], NEW_YEAR, '2027-12-01')).toEqual(
    NEW_YEAR_DATES,
  );
});

test('addClosure ignores past dates', () => {
  expect(addClosure([], NEW_YEAR, '2028-01-02')).toEqual(['2028-01-02']);
});

test('removeClosure keeps past dates', () => {
  expect(removeClosure(NEW_YEAR_DATES, NEW_YEAR, '2028-01-01')).toEqual([
    '2027-12-31',
  ]);
});

test('listUpcomingClosures groups consecutive dates', () => {
  expect(
    listUpcomingClosures([...NEW_YEAR_DATES, '2027-12-25'], '2027-12-01'),
  ).toEqual([{ startDate: '2027-12-25', endDate: '2027-12-25' }, NEW_YEAR]);
});

test('listUpcomingClosures starts a closure in progress at currentDate', () => {
  expect(listUpcomingClosures(NEW_YEAR_DATES, '2028-01-01')).toEqual([
    { startDate: '2028-01-01', endDate: '2028-01-02' },
  ]);
});
