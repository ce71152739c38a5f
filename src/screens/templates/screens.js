import TemplateFormScreen from './TemplateFormScreen';
import TemplatesScreen from './TemplatesScreen';

export default {
  Templates: {
    component: TemplatesScreen,
    path: 'templates',
    needs: 'template.manage',
    menu: { title: 'Templates', icon: 'list-outline', order: 50 },
  },
  TemplateForm: {
    component: TemplateFormScreen,
    path: 'template-form/:id?',
    under: 'Templates',
    needs: 'template.manage',
    panel: true,
  },
};
