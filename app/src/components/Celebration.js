// The dialog for a big moment: a gold disc, confetti and a buzz.
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { gradients, layout, radius, space, tones } from '../theme';
import Button from './Button';
import ConfirmHost from './ConfirmHost';
import DialogFrame from './DialogFrame';
import Gradient from './Gradient';
import Heading from './Heading';
import { Trophy } from './icons';
import Scroller from './Scroller';
import Shower from './Shower';

export default function Celebration({
  icon: Icon = Trophy,
  title,
  message,
  buttonTitle = 'Continue',
  onClose,
  children,
}) {
  const scale = useAnimatedNumber(1, { from: 0, duration: 450, easing: 'pop' });

  useEffect(() => {
    if (Platform.OS !== 'web') Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  const overlay = (
    <>
      <Shower kind="confetti" />
      <ConfirmHost />
    </>
  );
  return (
    <DialogFrame label={title} onClose={onClose} overlay={overlay}>
      <Scroller contentContainerStyle={styles.content}>
        <Animated.View aria-hidden style={[styles.ring, { transform: [{ scale }] }]}>
          <Gradient colors={gradients.gold} direction="diagonal" style={styles.disc}>
            <Icon size={46} color={tones.warning.ink} />
          </Gradient>
        </Animated.View>
        <Heading variant="title" align="center" title={title} subtitle={message} />
        {children}
      </Scroller>
      <Button title={buttonTitle} onPress={onClose} style={styles.button} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.xxl },
  ring: {
    alignSelf: 'center',
    padding: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.warning.tint,
    borderRadius: radius.pill,
  },
  disc: { ...layout.centred, width: 96, height: 96, borderRadius: radius.pill },
  button: { margin: space.xxl, marginTop: space.md },
});
