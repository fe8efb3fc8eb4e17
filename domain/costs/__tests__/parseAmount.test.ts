import { parseAmount } from '..';

describe.each(['.', ','])('with decimalSeparator "%s"', (decimalSeparator) => {
  function expectCents(text, expectedCents) {
    expect(parseAmount(text, decimalSeparator)).toEqual({ cents: expectedCents });
  }

  function expectError(text, expectedError) {
    expect(parseAmount(text, decimalSeparator)).toEqual({ error: expectedError });
  }

  it.each([
    ['800', 80_000],
    ['0', 0],
    ['007', 700],
    ['19.99', 1999],
    ['1.1', 110],
    ['.5', 50],
    [',5', 50],
    ['12.', 1200],
    [' 45 ', 4500],
    ['45\n', 4500],
    ['86,40', 8640],
    ['86.40', 8640],
    ['999999999.99', 99_999_999_999],
  ])('parses the plain number %j', expectCents);

  it.each([
    ['1,659.84', 165_984],
    ['1.659,84', 165_984],
    ['1 659,84', 165_984],
    ['1\u00A0659,84', 165_984],
    ['1\u202F659,84', 165_984],
    ['1\u2009659.84', 165_984],
    ["1'659.84", 165_984],
    ['1’659', 165_900],
    ['1,234,567', 123_456_700],
    ['1.234.567', 123_456_700],
    ['1,23,456', 12_345_600],
    ['12,34,56,789.50', 12_345_678_950],
  ])('parses the grouping of %j', expectCents);

  it.each([
    ['$1,659.84', 165_984],
    ['1.659,84 €', 165_984],
    ['$.50', 50],
    ['R$ 1.200,50', 120_050],
    ['US$40', 4000],
    ['C$40', 4000],
    ['40 $ US', 4000],
    ['$40 CAD', 4000],
    ['eur 40', 4000],
    ['40 dollars', 4000],
    ['kr. 50', 5000],
    ['kr.50', 5000],
    ['50 kr.', 5000],
    ['Rs.50', 5000],
    ['Rs. 1,23,456.50', 12_345_650],
    ['S/.50', 5000],
    ['K500', 50_000],
    ['49,90 zł', 4990],
    ['500 руб.', 50_000],
    ['1500円', 150_000],
    ['$19.99.', 1999],
  ])('ignores the currency of %j', expectCents);

  it.each([
    ['1.200,-', 120_000],
    ['1.200,- €', 120_000],
    ['$1.200.-', 120_000],
    ['Fr. 1’200.–', 120_000],
    ['80.--', 8000],
    ['500:-', 50_000],
    ['₹1,200/-', 120_000],
    ['Ksh 500/=', 50_000],
  ])('parses the whole-amount marker of %j', expectCents);

  it.each([
    ['￥１２３４．５', 123_450],
    ['١٬٦٥٩٫٨٤', 165_984],
    ['١٬٦٥٩', 165_900],
    ['۱۲۳۴', 123_400],
    ['१,२३,४५६', 12_345_600],
    ['৯০', 9000],
    ['\u200F1,659.84\u00A0\u200F₪', 165_984],
    ['\u202A45\u202C', 4500],
  ])('normalizes the characters of %j', expectCents);

  it.each(['-5', '\u22125', '–5', '－５', '-$5', '$-5', '5-', '5,00- €', '(5)', '($1,200.00)'])(
    'rejects the negative amount %j',
    (text) => expectError(text, 'An amount can’t be negative'),
  );

  it.each(['0.125', '0,500', '1234.567', '1,234.567', '1.2345', '.125', '١٫٢٣٤'])(
    'rejects the third decimal of %j',
    (text) => expectError(text, 'Use at most two decimals'),
  );

  it.each(['12,34,5', '1.2.3', '1,,200', '1,200,00', '1,23.45', '1.234,567.89', '1234,567.00'])(
    'rejects the grouping of %j',
    (text) => expectError(text, 'Check where the commas and periods are'),
  );

  it.each(['10-20', '10 – 20', '$10-$20', '10 to 20'])('rejects the range %j', (text) =>
    expectError(text, 'Enter one amount, not a range'),
  );

  it.each([
    '10 20',
    '100\n200',
    '100\t200',
    '100, 200',
    '1e3',
    '0x10',
    '2x50',
    '10+5',
    '1/2',
    '12€50',
  ])('rejects the multiple numbers of %j', (text) => expectError(text, 'Enter just one number'));

  it.each(['', ' ', 'ten', '$', '.', 'NaN', 'Infinity', '½'])(
    'rejects %j, which has no digit',
    (text) => expectError(text, 'Enter the amount in digits'),
  );

  it.each(['1000000000', '1,000,000,000.00', '9'.repeat(30)])(
    'rejects %j, which exceeds the maximum',
    (text) => expectError(text, 'Keep it under 1 billion'),
  );

  it.each([
    ['1.5k', 'Write out the full amount instead of “k”'],
    ['$2 million', 'Write out the full amount instead of “million”'],
    ['5 k€', 'Write out the full amount instead of “k€”'],
    ['MM$ 5', 'Write out the full amount instead of “MM$”'],
    ['₹5L', 'Write out the full amount instead of “L”'],
    ['3万円', 'Write out the full amount instead of “万円”'],
    ['50¢', 'Write small change as a decimal instead of “¢”'],
    ['50p', 'Write small change as a decimal instead of “p”'],
    ['50 cents', 'Write small change as a decimal instead of “cents”'],
    ['10%', 'Enter just the amount, without “%”'],
    ['10²', 'Enter just the amount, without “²”'],
    ['1½', 'Enter just the amount, without “½”'],
    ['5 TEUR', 'Enter just the amount, without “TEUR”'],
    ['$40/hour', 'Enter just the amount, without “/hour”'],
    ['about 40', 'Enter just the amount, without “about”'],
    ['1O', 'Enter just the amount, without “O”'],
    ['+50', 'Enter just the amount, without “+”'],
    ['USD.50', 'Remove the period, or put a 0 before it'],
  ])('names the text that changes the meaning of %j', expectError);

  it('rejects a pasted document', () => {
    expectError('Invoice 12 '.repeat(1000), 'That’s too long for an amount');
  });
});

it.each([
  ['1,200', '.', { cents: 120_000 }],
  ['1.200', ',', { cents: 120_000 }],
  ['1.234', '.', { error: 'Use at most two decimals' }],
  ['1,234', ',', { error: 'Use at most two decimals' }],
])('resolves the ambiguous %j with decimalSeparator "%s"', (text, decimalSeparator, expected) => {
  expect(parseAmount(text, decimalSeparator)).toEqual(expected);
});
