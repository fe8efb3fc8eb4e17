import { normalizeSearchText } from '../normalizeSearchText';

it.each([
  ['  Coffee\u00a0\tMAKER\n', 'coffee maker'],
  ['Étagère', 'etagere'],
  ['cafe\u0301', 'cafe'],
  ['Łóżko, Smørrebrød, Œuf', 'lozko smorrebrod oeuf'],
  ['STRAẞE', 'strasse'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['Đồ chơi', 'do choi'],
  ['Ёлка', 'елка'],
  ['καφές', 'καφεσ'],
  ['סְפָרִים', 'ספרים'],
  ['أَكْـوَاب', 'اكواب'],
  ['کتابی', 'كتابي'],
  ['किताबें', 'किताबें'],
  ['ｶﾊﾞﾝ カバン', 'かばん かばん'],
  ['커피', '커피'],
  ['ＴＶ１２', 'tv12'],
  ['٧ ۷ ७ ๗', '7 7 7 7'],
  ["kid's kid’s kid´s", 'kids kids kids'],
  ['LEGO® Pyrex™', 'lego pyrex'],
  ['Kaffee\u00admaschine', 'kaffeemaschine'],
  ['pots/pans (steel)', 'pots pans steel'],
  ['❤️mugs', '❤ mugs'],
  ['%_*"', ''],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
