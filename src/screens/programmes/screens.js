import ProgrammeDetailScreen from './ProgrammeDetailScreen';
import ProgrammeFormScreen from './ProgrammeFormScreen';
import ProgrammeSitesScreen from './ProgrammeSitesScreen';
import ProgrammesScreen from './ProgrammesScreen';

export default {
  Programmes: {
    component: ProgrammesScreen,
    path: 'programmes',
    needs: 'programme.see',
    menu: { title: 'Programmes', icon: 'repeat', order: 40 },
  },
  ProgrammeDetail: {
    component: ProgrammeDetailScreen,
    path: 'programmes/:id',
    under: 'Programmes',
    needs: 'programme.see',
    panel: true,
  },
  ProgrammeSites: {
    component: ProgrammeSitesScreen,
    path: 'programmes/:id/sites',
    under: 'Programmes',
    needs: 'programme.see',
    panel: true,
  },
  ProgrammeForm: {
    component: ProgrammeFormScreen,
    path: 'programme-form/:id?',
    under: 'Programmes',
    needs: 'programme.manage',
    panel: true,
  },
};
