// Admins read the programme report, as JSON or as a spreadsheet.
import { z } from 'zod';
import { CSV_CONTENT_TYPE, toCsv } from '../spreadsheets.js';
import { programmeReport } from './programme.js';

const figures = z.object({
  people: z.number(),
  participants: z.number(),
  participationPercent: z.number(),
  activities: z.number(),
  activeMinutes: z.number(),
});

const CSV_COLUMNS = {
  month: 'Month',
  status: 'Status',
  team: 'Team',
  people: 'People',
  participants: 'Took part',
  participationPercent: 'Participation %',
  activities: 'Activities',
  activeMinutes: 'Active minutes',
};

function csvRows({ month, final, total, teams }) {
  const statusWhenShown = final ? 'Final' : 'So far';
  const status = total ? statusWhenShown : 'Too few people to show';
  return [...teams, { team: 'Whole organisation', ...total }].map((row) => ({ month, status, ...row }));
}

export default [
  {
    method: 'GET',
    url: '/reports/programme',
    summary: 'Participation and activity by month, and by team once a month is final',
    access: ['admin'],
    response: z.object({
      months: z.array(
        z.object({
          month: z.string(),
          final: z.boolean(),
          finalOn: z.string(),
          total: figures.nullable(),
          teams: z.array(figures.extend({ team: z.string() })),
        }),
      ),
    }),
    handler: programmeReport,
  },
  {
    method: 'GET',
    url: '/reports/programme.csv',
    summary: 'The programme report as a spreadsheet',
    access: ['admin'],
    produces: 'text/csv',
    async handler(context) {
      const { months } = await programmeReport(context);
      context.reply
        .type(CSV_CONTENT_TYPE)
        .header('content-disposition', 'attachment; filename="programme-report.csv"');
      return toCsv(CSV_COLUMNS, months.flatMap(csvRows));
    },
  },
];
