// What a notification can be about, the screen that it leads to, and the words of its test message.
import { Gift, MessageCircle, Trophy, Users } from '../../components/icons';

export const TOPICS = {
  question: {
    title: 'Daily question',
    icon: MessageCircle,
    tone: 'mind',
    opens: ['Question'],
    test: "This is how you would hear that today's question is ready.",
  },
  challenges: {
    title: 'Challenges',
    icon: Trophy,
    tone: 'body',
    opens: ['Tabs', { screen: 'Challenges' }],
    test: 'This is how you would hear news of a challenge.',
  },
  rewards: {
    title: 'Rewards',
    icon: Gift,
    tone: 'success',
    opens: ['Rewards'],
    test: 'This is how you would hear about a reward that you asked for.',
  },
  thrive: {
    title: 'Thrive sessions',
    icon: Users,
    tone: 'spirit',
    opens: ['Thrive'],
    test: 'This is how you would hear about a one-to-one session.',
  },
};
