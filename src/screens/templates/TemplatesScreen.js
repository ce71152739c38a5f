import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import MenuRow from '../../components/MenuRow';
import Page from '../../components/Page';
import { useReady } from '../../hooks/useLocal';
import { space, surfaces } from '../../theme';
import FirstSync from '../shared/FirstSync';
import { describeTemplate, useTemplates } from './useTemplates';

const NONE_YET = {
  icon: 'list-outline',
  title: 'No templates yet',
  hint: 'A template gives a task its checklist. Make one, then pick it when you create tasks.',
};

const TemplatesScreen = ({ navigation }) => {
  const templates = useTemplates();
  const open = (id) => navigation.navigate('TemplateForm', { id });
  const renderRow = ({ item }) => (
    <View style={styles.row}>
      <Card>
        <MenuRow title={item.title} detail={describeTemplate(item)} icon="list-outline" onPress={() => open(item.id)} />
      </Card>
    </View>
  );
  return (
    <Page
      fill
      title="Templates"
      onBack={navigation.goBack}
      footer={<Button title="New template" icon="add" onPress={() => open()} />}
    >
      <List
        data={templates}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
        ListEmptyComponent={useReady() ? <EmptyState {...NONE_YET} /> : <FirstSync />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { paddingVertical: space.gap },
  row: { ...surfaces.column, paddingHorizontal: space.gutter, paddingVertical: space.tight },
});

export default TemplatesScreen;
