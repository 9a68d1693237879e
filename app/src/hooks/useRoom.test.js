// How the main screens rearrange themselves when the person doubles their text size.
import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { joinedChallenge } from '../../testing/challenges';
import { openScreen, renderApp } from '../../testing/renderApp';

const setFontScale = (fontScale) =>
  act(async () => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));

// Jest lays nothing out, so this is the share of its row that the nearest cell around an element asks for.
function shareOfRow(element) {
  const { width, flexBasis = width } = StyleSheet.flatten(element.props.style) ?? {};
  return String(flexBasis).endsWith('%') ? flexBasis : shareOfRow(element.parent);
}

async function sharesAtBothSizes(words) {
  const shares = [];
  for (const fontScale of [1, 2]) {
    await setFontScale(fontScale);
    shares.push(shareOfRow(await screen.findByText(words)));
  }
  return shares;
}

test('at twice the text size, Home and Log use fewer columns and the podium becomes rows', async () => {
  const { server, challenge, person } = await joinedChallenge();
  const { addWalker } = await global.outsideJest.importServer('testing/challenges.js');
  await person.log({ minutes: 30 });
  for (const minutes of [20, 10]) await addWalker(server, challenge, minutes);

  await renderApp(person);
  expect(await sharesAtBothSizes('Rewards')).toEqual(['50%', '100%']);
  await openScreen('Log');
  expect(await sharesAtBothSizes('Running')).toEqual(['50%', '100%']);
  await openScreen('LogForm', { typeId: 'walking' });
  expect(await sharesAtBothSizes('45 min')).toEqual(['30%', '45%']);

  await setFontScale(1);
  await openScreen('Leaderboard', { id: challenge.id });
  await screen.findByText('3rd');
  await setFontScale(2);
  expect(screen.queryByText('3rd')).toBeNull();
  expect(screen.getByLabelText(/^3rd, .*10%/)).toBeOnTheScreen();
});
