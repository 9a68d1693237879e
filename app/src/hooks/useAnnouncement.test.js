// Errors reach a phone's screen reader.
import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Field from '../components/Field';
import Notice from '../components/Notice';

test("a field's error and a failure are spoken, and a hint or a plain notice is not", () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  render(
    <>
      <Field hint="In minutes" />
      <Field error="Enter a length." />
      <Notice message="It was measured." />
      <Notice tone="danger" title="Not saved" message="Free some space." />
    </>,
  );
  expect(announce.mock.calls).toEqual([['Enter a length.'], ['Not saved. Free some space.']]);
});
