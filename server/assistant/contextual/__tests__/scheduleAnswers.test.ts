import { getAnswer } from '../../__tests__/support/getAnswer';

// For the default move, book-movers is due on Jan 26 and forward-mail on Feb 17.
const openTaskKeys = ['book-movers', 'forward-mail'];

it('lists only the open tasks of the next seven days', () => {
  const answer = getAnswer('what should i do this week', {
    clientDate: '2027-01-22',
    openTaskKeys,
  });

  expect(answer).toBe(
    "Here's what's due from today through Thu, Jan 28:\n1. Book your movers (Tue, Jan 26)",
  );
});

it.each(['what should i do', 'what should i be doing rn'])(
  'lists the open tasks for "%s", which has only stop words',
  (question) => {
    expect(getAnswer(question, { openTaskKeys })).toContain('1. Book your movers');
  },
);

it('adds overdue tasks to the weekly list', () => {
  const answer = getAnswer('what should i do this week', {
    clientDate: '2027-02-15',
    openTaskKeys,
  });

  expect(answer).toContain('Still open from earlier:\n1. Book your movers (Tue, Jan 26)');
});

it('lists the next tasks when none is due this week', () => {
  const answer = getAnswer('what should i do this week', { openTaskKeys });

  expect(answer).toContain('Next up:\n1. Book your movers (Tue, Jan 26)');
});

it('lists the tasks of the following seven days for next week', () => {
  const answer = getAnswer('whats due next week', { clientDate: '2027-01-15', openTaskKeys });

  expect(answer).toContain('from Fri, Jan 22 through Thu, Jan 28:\n1. Book your movers');
});

it('lists no task when percentDone is 100 and openTaskKeys is absent', () => {
  const answer = getAnswer('what should i do this week', {
    clientDate: '2027-01-22',
    percentDone: 100,
  });

  expect(answer).toBe(
    'Nothing is due from today through Thu, Jan 28, apart from any tasks you added yourself.',
  );
});

it.each([
  ['2027-01-26', "You're on track. You're 40% done. You move in 45 days, on Fri, Mar 12."],
  ['2027-01-27', "You have 1 task to catch up on. You're 40% done."],
  ['2027-03-13', "You have 2 tasks to catch up on. You're 40% done. You moved 1 day ago"],
])('reports progress on %s', (clientDate, expectedText) => {
  const answer = getAnswer('am i behind', { clientDate, percentDone: 40, openTaskKeys });

  expect(answer).toContain(expectedText);
});

it.each([
  [5, 'to catch up on.'],
  [90, "You're on track."],
])(
  'estimates progress from percentDone %i when openTaskKeys is absent',
  (percentDone, expectedText) => {
    const answer = getAnswer('am i behind', { clientDate: '2027-02-12', percentDone });

    expect(answer).toContain(expectedText);
  },
);

it.each([
  ['2027-01-08', '"Book your movers" is due Tue, Jan 26, in 18 days.'],
  ['2027-01-26', '"Book your movers" is due today.'],
  ['2027-02-01', '"Book your movers" was due Tue, Jan 26, so do it as soon as you can.'],
])('gives the due date of a task on %s', (clientDate, expectedText) => {
  const answer = getAnswer('when should i book movers', { clientDate, openTaskKeys });

  expect(answer).toContain(expectedText);
});

it('gives the due date at any percentDone below 100 when openTaskKeys is absent', () => {
  const answer = getAnswer('when should i book movers', { percentDone: 80 });

  expect(answer).toContain('"Book your movers" is due Tue, Jan 26');
});

it('gives no due date for a task that is not open', () => {
  const answer = getAnswer('when should i book movers', { openTaskKeys: ['forward-mail'] });

  expect(answer).toContain('"Book your movers" is already done');
});

it('answers from a task template that no knowledge entry covers', () => {
  const answer = getAnswer('when do i register for classes', { type: 'college' });

  expect(answer).toContain('"Register for your classes" is due Wed, Jan 27');
});

it('does not count a rescheduled task as overdue', () => {
  const context = { openTaskKeys: ['book-movers'], date: '2027-03-01', clientDate: '2027-02-20' };

  const answer = getAnswer('am i behind', {
    ...context,
    taskDueDates: { 'book-movers': '2027-02-22' },
  });

  expect(answer).toMatch(/^You're on track[^]*Book your movers \(Mon, Feb 22\)/);
});
