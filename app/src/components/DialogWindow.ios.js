// What lifts a dialog above the app on iOS, which silently refuses a Modal while another is up or leaving, and
// of two that close together dismisses only the upper. So there is one at a time, and it leaves at once.
import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, Keyboard, Modal } from 'react-native';
import { create } from 'zustand';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import WhileFocused from '../navigation/WhileFocused';
import { layout } from '../theme';

// A dismissal with no animation still takes UIKit a frame or two.
const DISMISSAL_MS = 100;

const IsInModal = createContext(false);
const useLine = create(() => ({ ids: [] }));

function joinLine(id) {
  useLine.setState(({ ids }) => ({ ids: [...ids, id] }));
  const leave = () => useLine.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  return () => setTimeout(leave, DISMISSAL_MS);
}

function Layer({ children }) {
  const opacity = useAnimatedNumber(1, { from: 0 });
  return (
    <Animated.View aria-modal style={[layout.cover, { opacity }]}>
      {children}
    </Animated.View>
  );
}

function LayerOverDialog({ children }) {
  // Presenting a Modal would have done this.
  useEffect(() => Keyboard.dismiss(), []);
  return <Layer>{children}</Layer>;
}

function ModalInTurn({ label, onClose, children }) {
  const [id] = useState(Symbol);
  const isNext = useLine(({ ids }) => ids[0] === id);
  useEffect(() => joinLine(id), [id]);
  if (!isNext) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <IsInModal value>
        <Layer>{children}</Layer>
      </IsInModal>
    </Modal>
  );
}

export default function DialogWindow(props) {
  if (useContext(IsInModal)) return <LayerOverDialog {...props} />;
  // A covered screen can't present anything, and would hold up the line.
  return (
    <WhileFocused>
      <ModalInTurn {...props} />
    </WhileFocused>
  );
}
