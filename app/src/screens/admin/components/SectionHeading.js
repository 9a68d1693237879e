// The top of a console section: its title, a line about it, and its buttons.
import { View } from 'react-native';
import Heading from '../../../components/Heading';
import Text from '../../../components/Text';
import { layout } from '../../../theme';
import useIsWide from '../hooks/useIsWide';

export default function SectionHeading({ title, about, children }) {
  const buttons = children ? <View style={layout.wrap}>{children}</View> : null;
  if (useIsWide()) return <Heading variant="title" title={title} subtitle={about} action={buttons} />;
  // A narrow screen has the title in its header.
  return (
    <>
      <Text>{about}</Text>
      {buttons}
    </>
  );
}
