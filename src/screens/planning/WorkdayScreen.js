import { DEFAULT_WORKDAY, workdaySchema } from '@field-service/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCan, useReady, useRecord } from '../../hooks/useLocal';
import { useServerForm } from '../../hooks/useServerForm';
import { tell } from '../../services/platform/toast';
import { currentReplica } from '../../services/session/session';
import { space } from '../../theme';
import { toggled } from '../../utils/lists';
import { WEEKDAY_NAMES } from '../../utils/planning/days';
import { typedNumber } from '../../utils/typed-number';
import FirstSync from '../shared/FirstSync';
import SiteChooser from '../shared/SiteChooser';
import Unavailable, { NOT_ALLOWED } from '../shared/Unavailable';

const TITLE = 'Working hours';
const LABELS = { from: 'Starts at', to: 'Ends at', baseLat: 'Base latitude', baseLng: 'Base longitude' };

/** "8", "830" and "8.30" are times too. */
const typedClock = (text) =>
  text.trim().replace(/^(\d{1,2})[:.]?(\d\d)?$/, (_, hour, minute = '00') => `${hour.padStart(2, '0')}:${minute}`);

const typedSchema = z.preprocess(
  ({ from, to, weekdays, baseLat, baseLng }) => ({
    from: typedClock(from),
    to: typedClock(to),
    weekdays,
    baseLat: typedNumber(baseLat),
    baseLng: typedNumber(baseLng),
  }),
  workdaySchema,
);

const WeekdaysField = ({ control }) => {
  const { value, onChange } = useController({ control, name: 'weekdays' }).field;
  const toggle = (day) => onChange(toggled(value, day));
  return (
    <Labelled label="Working days">
      <Row wrap style={styles.days}>
        {WEEKDAY_NAMES.map((name, at) => (
          <Chip key={name} title={name} selected={value.includes(at + 1)} narrow onPress={() => toggle(at + 1)} />
        ))}
      </Row>
    </Labelled>
  );
};

const BaseFields = ({ control }) => {
  const [isChoosing, setChoosing] = useState(false);
  const lat = useController({ control, name: 'baseLat' }).field;
  const lng = useController({ control, name: 'baseLng' }).field;
  const choose = (site) => {
    lat.onChange(String(site?.lat ?? ''));
    lng.onChange(String(site?.lng ?? ''));
  };
  return (
    <>
      <Text kind="secondary">
        A planned day leaves from the base and returns to it. With no base, it runs from its first stop to its last.
      </Text>
      <Button
        title="Use a site as the base"
        icon="location-outline"
        look="secondary"
        onPress={() => setChoosing(true)}
      />
      {['baseLat', 'baseLng'].map((name) => (
        <Field key={name} control={control} name={name} label={LABELS[name]} keyboardType="numbers-and-punctuation" />
      ))}
      {isChoosing && (
        <SiteChooser title="Base" noneTitle="No base" onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
};

const WorkdayForm = ({ member: { id, name, workday }, onSaved }) => {
  const [asOpened] = useState(workday ?? DEFAULT_WORKDAY);
  const { baseLat, baseLng, ...hours } = asOpened;
  const save = async (values) => {
    await currentReplica().submit('member.workday', [{ payload: { ...values, id }, base: { workday: asOpened } }]);
    tell('Working hours saved');
    onSaved();
  };
  const values = { ...hours, baseLat: String(baseLat ?? ''), baseLng: String(baseLng ?? '') };
  const form = useServerForm(typedSchema, values, save, {
    key: `workday:${id}`,
    title: `${TITLE} of ${name}`,
    labels: LABELS,
  });
  return (
    <FormPage title={TITLE} action="Save hours" form={form}>
      <Text kind="section">{name}</Text>
      {['from', 'to'].map((field) => (
        <Field
          key={field}
          control={form.control}
          name={field}
          label={LABELS[field]}
          keyboardType="numbers-and-punctuation"
        />
      ))}
      <WeekdaysField control={form.control} />
      <BaseFields control={form.control} />
    </FormPage>
  );
};

const WorkdayScreen = ({ navigation, route }) => {
  const [ready, member] = [useReady(), useRecord('members', route.params.id)];
  const mayManage = useCan('workday.manage', member);
  if (member && !mayManage) return <Unavailable title={TITLE} reason={NOT_ALLOWED} onBack={navigation.goBack} />;
  if (member && !member.removedAt) return <WorkdayForm key={member.id} member={member} onSaved={navigation.goBack} />;
  return (
    <Page title={TITLE} onBack={navigation.goBack}>
      {ready ? <EmptyState icon="person-outline" title="No longer a member" /> : <FirstSync />}
    </Page>
  );
};

const styles = StyleSheet.create({ days: { gap: space.tight } });

export default WorkdayScreen;
