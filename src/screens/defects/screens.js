import { useLocal } from '../../hooks/useLocal';
import DefectDetailScreen from './DefectDetailScreen';
import DefectFormScreen from './DefectFormScreen';
import DefectsScreen from './DefectsScreen';

const useOpenCount = () =>
  useLocal(
    ['open-defect-count'],
    ['defects'],
    (records) => records.where('defects', 'status', 'open').filter(({ deleted }) => !deleted).length,
  );

export default {
  Defects: {
    component: DefectsScreen,
    path: 'defects',
    needs: 'defect.manage',
    menu: { title: 'Defects', icon: 'warning-outline', useCount: useOpenCount, order: 30 },
  },
  DefectDetail: { component: DefectDetailScreen, path: 'defects/:id', panel: true },
  DefectForm: { component: DefectFormScreen, path: 'sites/:locationId/defect-form/:id?', panel: true },
};
