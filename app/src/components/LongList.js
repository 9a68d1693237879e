// A list that recycles its rows, padded as a page.
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { layout } from '../theme';

// Anchoring to a row would scroll the header away whenever the rows change.
const NO_ANCHOR = { disabled: true };

export default function LongList({ data, ...props }) {
  // In a browser a covered screen has no size, and rows that arrive then never show. So they wait.
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(data);
  if (isFocused && shown !== data) setShown(data);

  return (
    <FlashList
      data={shown}
      contentContainerStyle={layout.page}
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}
