import { nextStay, openTrip } from './today';

test('the next stay is the soonest from today on', () => {
  const stays = ['2027-06-20', null, '2027-06-09', '2027-06-10'].map((arrival) => ({ arrival }));
  const on = (today) => nextStay(stays, today)?.arrival;
  expect(['2027-06-10', '2027-06-11', '2027-06-21'].map(on)).toEqual([
    '2027-06-10',
    '2027-06-20',
    undefined,
  ]);
});

test('the open trip is the last one begun that has not ended', () => {
  const endless = { startDate: '2027-05-01', endDate: null };
  const week = { startDate: '2027-06-03', endDate: '2027-06-10' };
  const on = (today) => openTrip([endless, week], today);
  expect(['2027-04-30', '2027-06-10', '2027-06-11'].map(on)).toEqual([undefined, week, endless]);
});
