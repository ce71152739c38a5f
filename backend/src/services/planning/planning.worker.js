export { planDay as default } from '@field-service/rules/planning/plan-day.js';
