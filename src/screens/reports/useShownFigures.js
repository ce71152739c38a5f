import { FIGURE_KEYS, REPORT_FIGURES } from '@field-service/rules';
import { useCan, useLocal } from '../../hooks/useLocal';

const isOfDefects = (key) => REPORT_FIGURES[key].kind === 'defects';

/** The keys of the figures to show of a report. A workspace that records no defects is spared theirs. */
export const useShownFigures = (report) => {
  const holdsAny = useLocal(['has-defects'], ['defects'], (records) => records.all('defects').length > 0);
  const countsAny = FIGURE_KEYS.some((key) => isOfDefects(key) && (report[key] || report.previous[key]));
  const showsDefects = useCan('defect.manage') && (holdsAny || countsAny);
  return FIGURE_KEYS.filter((key) => showsDefects || !isOfDefects(key));
};
