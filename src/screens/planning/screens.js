import PlanScreen from './PlanScreen';
import WorkdayScreen from './WorkdayScreen';

export default {
  Plan: {
    component: PlanScreen,
    path: 'plan',
    needs: 'task.edit',
    menu: { title: 'Plan', icon: 'calendar-outline', order: 10 },
  },
  Workday: { component: WorkdayScreen, path: 'working-hours/:id', needs: 'workday.manage', under: 'Plan', panel: true },
};
