// The admin console: a menu beside the open section, or on a narrow screen, one after the other.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { isInPhoneApp, tellPhone } from '../../services/phoneHost.web';
import { layout, space } from '../../theme';
import SideMenu from './components/SideMenu';
import useIsWide from './hooks/useIsWide';
import { SECTIONS } from './sections';

const TITLE = 'Admin console';

export default function AdminScreen({ navigation, route }) {
  const isWide = useIsWide();
  const [overview, ...others] = SECTIONS;
  const section = others.find(({ id }) => id === route.params?.section) ?? overview;
  const isOverview = section === overview;
  const isTop = isWide || isOverview;

  useEffect(() => {
    if (isInPhoneApp()) tellPhone({ type: 'opened' });
  }, []);

  const open = (id) =>
    isWide ? navigation.setParams({ section: id }) : navigation.push('Admin', { section: id });
  const content = <section.Content title={section.title} open={open} />;
  const backToPhone = isTop && isInPhoneApp() ? () => tellPhone({ type: 'close' }) : undefined;

  return (
    <Screen wide={isWide} title={isTop ? TITLE : section.title} onBack={backToPhone}>
      <View style={styles.columns}>
        {isWide && <SideMenu sections={SECTIONS} current={section} onOpen={open} />}
        <View style={styles.content}>{content}</View>
      </View>
      {!isWide && isOverview && (
        <Section title="Manage">
          {others.map(({ id, title, icon }) => (
            <Row key={id} icon={icon} title={title} onPress={() => open(id)} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  content: { ...layout.grow, gap: space.lg },
});
