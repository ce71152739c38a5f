import { describeTemplate } from '../../src/screens/templates/useTemplates';

test('a template’s duration reads as it does in the form that sets it', () => {
  expect(describeTemplate({ checks: [{}], durationMin: 120 })).toBe('1 check · 2 h');
});
