// A tinted strip that informs, warns or reports a failure, with an optional action.
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout, radius, sizes, space, tones } from '../theme';
import Button from './Button';
import { CircleAlert, CircleCheck, Info } from './icons';
import Text from './Text';

const ICONS = { danger: CircleAlert, warning: CircleAlert, success: CircleCheck };

export default function Notice({ tone = 'brand', icon, title, message, action }) {
  const Icon = icon ?? ICONS[tone] ?? Info;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: tones[tone].tint, borderColor: `${tones[tone].ink}22` }]}
    >
      <Icon size={sizes.icon} color={tones[tone].ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text tone={tone}>{message}</Text> : null}
      </View>
      {action && <Button small variant="plain" tone={tone} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  // An action that would squeeze the words goes beneath them.
  words: { flexGrow: 1, flexBasis: '55%', minWidth: 0, paddingVertical: space.md },
  action: { maxWidth: '100%', paddingHorizontal: space.xs },
});
