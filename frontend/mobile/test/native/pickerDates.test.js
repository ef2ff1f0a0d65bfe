import { toPickedDay, toPickerDates } from '../../src/device/pickerDates';

test.each(['2027-01-01', '2027-12-31', '2028-02-29'])(
  '%s is unchanged by a round trip',
  day => {
    expect(toPickedDay(toPickerDates({ day }).value)).toBe(day);
  },
);

test('the limits span their whole days in local time', () => {
  expect(
    toPickerDates({
      day: '2027-01-09',
      minimumDay: '2027-01-08',
      maximumDay: '2027-01-10',
    }),
  ).toMatchObject({
    minimumDate: new Date('2027-01-08T00:00:00.000'),
    maximumDate: new Date('2027-01-10T23:59:59.999'),
  });
});

test('an absent limit is undefined', () => {
  expect(toPickerDates({ day: '2027-01-09', minimumDay: null })).toEqual({
    value: expect.any(Date),
  });
});
