import { defineProblems } from '../common';

export const rosterProblems = defineProblems({
  roster_too_large: [
    413,
    'The list is past a limit: 5 MB (40 MB unpacked), 10,000 students, 20,000 rows or 200 columns.',
  ],
  roster_old_format: [
    422,
    'The file is an old .xls workbook or has a password. Save it as .xlsx or CSV, with no password.',
  ],
  roster_not_text: [422, 'The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.'],
  roster_open_quote: [
    422,
    'A quotation mark is never closed. Remove it, or save the list as .xlsx.',
  ],
  roster_unreadable: [422, 'The file is not a readable .xlsx workbook. Save it as .xlsx or CSV.'],
  roster_list_changed: [409, "The class's numbers changed while you were checking. Check again."],
});
