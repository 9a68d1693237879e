// A dialog with a title, a close button, a scrolling body and a fixed footer; `hero` gives it a gradient top.
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../theme';
import ConfirmHost from './ConfirmHost';
import DialogFrame from './DialogFrame';
import Hero from './Hero';
import IconButton from './IconButton';
import { X } from './icons';
import Scroller from './Scroller';
import Text from './Text';

export default function Dialog({ visible = true, title, subtitle, hero, tone, onClose, footer, children }) {
  if (!visible) return null;
  const Top = hero ? Hero : View;
  const ink = hero ? colors.white : undefined;
  return (
    <DialogFrame label={title} onClose={onClose} overlay={<ConfirmHost />}>
      <Top style={[styles.top, hero && styles.hero]} {...(hero && { tone })}>
        <View style={styles.words}>
          <Text variant={hero ? 'title' : 'section'} color={ink}>
            {title}
          </Text>
          {subtitle ? <Text color={ink}>{subtitle}</Text> : null}
        </View>
        <IconButton icon={X} label="Close" color={ink} onPress={onClose} />
      </Top>
      <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  hero: { marginBottom: space.md, borderRadius: 0 },
  words: { ...layout.grow, gap: space.xs, paddingTop: 10 },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.xl, paddingTop: 0 },
});
