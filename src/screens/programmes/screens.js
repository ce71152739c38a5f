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
  ProgrammeDetail: { component: ProgrammeDetailScreen, path: 'programmes/:id', needs: 'programme.see', panel: true },
  ProgrammeSites: {
    component: ProgrammeSitesScreen,
    path: 'programmes/:id/sites',
    needs: 'programme.see',
    panel: true,
  },
  ProgrammeForm: {
    component: ProgrammeFormScreen,
    path: 'programme-form/:id?',
    needs: 'programme.manage',
    panel: true,
  },
};
