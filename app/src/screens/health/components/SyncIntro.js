// Two pages shown before the system's own prompt: what is read, then who sees it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import DialogFrame from '../../../components/DialogFrame';
import Gradient from '../../../components/Gradient';
import { ArrowRight, HeartPulse, ShieldCheck } from '../../../components/icons';
import Scroller from '../../../components/Scroller';
import Text from '../../../components/Text';
import { useIsCramped } from '../../../hooks/useRoom';
import { colors, gradients, layout, radius, space } from '../../../theme';
import { WHAT_IS_READ, WHO_SEES_IT } from '../privacyFacts';
import Fact from './Fact';

const PAGES = [
  { icon: HeartPulse, title: 'What Trefoil reads', facts: WHAT_IS_READ },
  { icon: ShieldCheck, title: 'Who sees it', facts: WHO_SEES_IT },
];

export default function SyncIntro({ onAgree, onClose }) {
  const [page, setPage] = useState(PAGES[0]);
  const [agreed, setAgreed] = useState(false);
  const isCramped = useIsCramped();
  const next = PAGES[PAGES.indexOf(page) + 1];

  function agree() {
    setAgreed(true);
    onAgree();
  }

  return (
    <DialogFrame label="Before you turn on sync" onClose={onClose}>
      <Scroller key={page.title} contentContainerStyle={styles.body}>
        {!isCramped && (
          <Gradient aria-hidden colors={gradients.bright} direction="diagonal" style={styles.disc}>
            <page.icon size={36} color={colors.white} />
          </Gradient>
        )}
        <Text variant="title" align="center">
          {page.title}
        </Text>
        {page.facts.map((fact) => (
          <Fact key={fact.title} {...fact} />
        ))}
      </Scroller>
      <View style={styles.footer}>
        <View aria-hidden style={styles.dots}>
          {PAGES.map((each) => (
            <View key={each.title} style={[styles.dot, each === page && styles.currentDot]} />
          ))}
        </View>
        {next ? (
          <Button title="Next" trailingIcon={ArrowRight} onPress={() => setPage(next)} />
        ) : (
          <Button title="Turn on sync" busy={agreed} onPress={agree} />
        )}
        <Button title="Not now" variant="plain" tone="neutral" onPress={onClose} />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.lg, padding: space.xxl, paddingBottom: space.lg },
  disc: { ...layout.centred, alignSelf: 'center', width: 80, height: 80, borderRadius: radius.pill },
  footer: { gap: space.xs, paddingHorizontal: space.xxl, paddingBottom: space.md },
  dots: {
    ...layout.centred,
    flexDirection: 'row',
    gap: space.sm,
    marginBottom: space.md,
    marginTop: space.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.disabled },
  currentDot: { width: 24, backgroundColor: colors.brand },
});
