import {
  changeOf,
  FIGURE_KEYS,
  formatFigure,
  REPORT_FIGURES,
  reportFileName,
  truncationNotice,
} from '@field-service/rules';
import { isolated } from '../pdf/runs.js';
import { printable } from '../printable.js';
import { lookUp } from '../reads/look-ups.js';
import { namesFor } from '../reads/names.js';
import { figuresOf } from './figures.js';

const choicesOf = async ({ member, filter: { regionId, userId, locationId } }) => {
  const find = async (kind, id, unknown) =>
    id && ((await lookUp(kind, member, [id], 'name')).get(id) ?? { id, name: unknown });
  return [
    await find('regions', regionId, 'Unknown region'),
    userId && { id: userId, name: (await namesFor(member)).nameOf(userId) },
    await find('locations', locationId, 'Unknown site'),
  ];
};

const rangeText = ({ from, to }) => `${from} to ${to}`;
const textCell = (text) => ({ text: printable(text) });
const figureCell = (key, value) =>
  value === undefined ? textCell('') : { text: formatFigure(key, value), unit: REPORT_FIGURES[key].unit, value };

/**
 * What both files say before their rows: the filter as `facts`, and the tables `figures` and `perUser`. A cell has its
 * `text`, and if it is a figure also its `unit` and `value`.
 */
export const summaryOf = async (selection, format) => {
  const { workspace, filter } = selection;
  const [report, choices] = await Promise.all([figuresOf(selection), choicesOf(selection)]);
  const [region, user, site] = choices.map((choice) => choice && printable(choice.name));
  return {
    title: printable(`${workspace.name}: field report`),
    printedTitle: printable(`${isolated(workspace.name)}: field report`),
    fileName: reportFileName(filter, choices.filter(Boolean), format),
    zone: workspace.timeZone,
    notice: truncationNotice(report),
    facts: [
      ['Period', rangeText(filter)],
      ['Period before', rangeText(report.previous)],
      ['Time zone', workspace.timeZone],
      ['Region', region ?? 'All regions'],
      ['User', user ?? 'Everyone'],
      ['Site', site ?? 'All sites'],
    ],
    figures: {
      title: 'Figures',
      headers: ['Figure', 'This period', 'Period before', 'Change'],
      rows: FIGURE_KEYS.map((key) => [
        textCell(REPORT_FIGURES[key].label),
        figureCell(key, report[key]),
        figureCell(key, report.previous[key]),
        textCell(changeOf(key, report).text),
      ]),
    },
    perUser: {
      title: 'Per user',
      headers: ['User', ...FIGURE_KEYS.map((key) => REPORT_FIGURES[key].heading)],
      rows: report.perUser.map((one) => [textCell(one.name), ...FIGURE_KEYS.map((key) => figureCell(key, one[key]))]),
    },
  };
};
