// One answer to a task, to read.
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import TaskPhoto from './TaskPhoto';

export default function AnswerCard({ answer: { text, photoId }, photoLabel, style, children }) {
  return (
    <Card style={style}>
      {children}
      {text ? (
        <Text selectable variant="reading">
          {text}
        </Text>
      ) : null}
      {photoId && <TaskPhoto key={photoId} id={photoId} label={photoLabel} />}
    </Card>
  );
}
